export type AppearanceChoice = 'system' | 'light' | 'dark';
