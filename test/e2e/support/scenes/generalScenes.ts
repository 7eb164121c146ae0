import { launchEmpty, launchFresh, launchFull, openFromMore, openTab, tapButton } from './steps';

const settings = [launchFull, openFromMore('Settings')];

export const GENERAL_SCENES = {
  onboarding: [launchFresh],
  more: [launchEmpty, openTab('More')],
  achievements: [launchFull, openFromMore('Achievements')],
  tips: [launchEmpty, openFromMore('Study Tips')],
  tip: [launchEmpty, openFromMore('Study Tips'), tapButton('Plan big work backwards')],
  privacy: [launchEmpty, openFromMore('Privacy')],
  settings,
};
