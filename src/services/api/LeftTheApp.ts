import { Problem } from '../problemText';

/** An upload broke off while the app was put away, which says nothing against its file. */
export class LeftTheApp extends Problem {
  constructor() {
    super('The backup paused while Plumlet was put away.');
  }
}
