import { openTab, pressButton, selectRadio } from './interactions';
import { renderApp } from './renderApp';

export async function renderTests(states) {
  const services = await renderApp(states);
  await openTab('Tests');
  return services;
}

export async function startQuiz() {
  await pressButton('Start');
  await pressButton('Start test');
}

/** Selects each of `optionTexts` in turn and ends on the result. */
export async function answerQuestions(optionTexts) {
  for (const text of optionTexts) {
    await selectRadio(text);
    await pressButton(/^(Next question|See result)$/);
  }
}
