import { advanceTime, pressControl } from './renderWithProviders';

/** Presses a control after the interval in which it would count as a double tap. */
export async function pressGuardedControl(name: string) {
  await advanceTime(300);
  await pressControl(name);
}

export async function gradeCards(grade: 'Known' | 'Again', count = 1) {
  for (let index = 0; index < count; index++) {
    await pressGuardedControl('Show meaning');
    await pressGuardedControl(grade);
  }
}
