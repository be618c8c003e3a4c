export const formatYesNo = (value: boolean): string => (value ? 'Yes' : 'No');
