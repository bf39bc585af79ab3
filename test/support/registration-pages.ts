import { expect, getButton, getField, getVisibleText } from './browser-test';

export async function fillChildDetails(page, firstName, lastName, dob = '2016-03-01') {
  await getField(page, 'First name').fill(firstName);
  if (lastName) await getField(page, 'Last name').fill(lastName);
  await getField(page, 'Date of birth').fill(dob);
  await getField(page, 'Gender').selectOption('male');
}

export async function fillContact(scope) {
  await getField(scope, 'Full name').fill('Ruth Bell');
  await getField(scope, 'Relationship').fill('Grandmother');
  await getField(scope, 'Phone').fill('07700 900123');
}

export async function tickRequiredConsents(page) {
  await page.getByRole('checkbox', { name: /activities and outings/ }).check();
  await page.getByRole('checkbox', { name: /first aid/ }).check();
}

/** Presses the form's main button, from step `firstStepNumber` until it shows `lastStepNumber`. */
export async function advanceSteps(page, firstStepNumber, lastStepNumber) {
  for (let stepNumber = firstStepNumber + 1; stepNumber <= lastStepNumber; stepNumber += 1) {
    await getButton(page, /^(Continue|Answer later)$/).click();
    await expect(getVisibleText(page, `Step ${stepNumber} of 6`)).toBeVisible();
  }
}

/** Goes on from step `firstStepNumber` to the review, keeping what the form has filled in. */
export async function advanceToReview(page, firstStepNumber) {
  await advanceSteps(page, firstStepNumber, 5);
  await tickRequiredConsents(page);
  await advanceSteps(page, 5, 6);
}
