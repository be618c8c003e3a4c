import type { AppearanceChoice } from '@/data/account/appearance';

/** Carries the choice to what the browser draws, such as scroll bars. */
export function applyAppearance(choice: AppearanceChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
