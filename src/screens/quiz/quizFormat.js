import { t } from '../../i18n';

const GOOD_SCORE = 0.8;
const WEAK_SCORE = 0.6;

export const CORRECT_FEEDBACK = {
  tone: 'success',
  icon: 'check-circle',
  label: t('quiz.correctOption'),
};
export const WRONG_FEEDBACK = { tone: 'error', icon: 'close-circle', label: t('quiz.wrongOption') };

export function getOptionLetter(index) {
  return 'ABCDEF'[index];
}

export function formatOption({ options }, index) {
  return `${getOptionLetter(index)}. ${options[index]}`;
}

export function formatScore(score) {
  return t('quiz.percentage', { percentage: Math.round(score * 100) });
}

export function getScoreTone(score) {
  if (score >= GOOD_SCORE) {
    return 'success';
  }
  return score < WEAK_SCORE ? 'warning' : 'primary';
}

export function formatDuration(durationSec) {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  return minutes > 0 ? t('quiz.minutes', { minutes, seconds }) : t('quiz.seconds', { seconds });
}
