import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import equipment from './equipment.json';
import files from './files.json';
import hours from './hours.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import quiz from './quiz.json';
import recovery from './recovery.json';
import settings from './settings.json';
import vehicles from './vehicles.json';

export const englishCatalogue = {
  ...common,
  ...onboarding,
  ...recovery,
  ...calendar,
  ...hours,
  ...vehicles,
  ...equipment,
  ...profile,
  ...settings,
  ...files,
  ...quiz,
  ...chat,
};
