import {Drawing} from './drawing/Drawing';
import {welcomeScene} from './welcomeScene';

/** Fills its parent and keeps its proportions. */
export function WelcomeArt() {
  return <Drawing shapes={welcomeScene} viewBox="0 0 360 300" />;
}
