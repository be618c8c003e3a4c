export const sports = ['football', 'rugby', 'motor', 'tennis', 'golf', 'cricket', 'other'] as const;

export type Sport = (typeof sports)[number];

export const sportNames: Record<Sport, string> = {
  football: 'Football',
  rugby: 'Rugby',
  motor: 'Motor racing',
  tennis: 'Tennis',
  golf: 'Golf',
  cricket: 'Cricket',
  other: 'Other',
};
