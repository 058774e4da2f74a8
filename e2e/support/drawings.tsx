const svg = jest.requireActual('react-native-svg');

const outlines = new Map();
let areMounted = false;

/**
 * The garden's drawings are most of a screen's views, and every query would walk them all. So
 * each is parsed once, and only its outline is mounted.
 */
export function SvgXml({ xml, ...props }) {
  if (areMounted) return <svg.SvgXml xml={xml} {...props} />;
  if (!outlines.has(xml)) outlines.set(xml, svg.parse(xml).props);
  return <svg.Svg {...outlines.get(xml)} {...props} />;
}

/** Mounts the drawings whole, for the tests of the file that calls this. */
export function mountDrawings() {
  beforeAll(() => void (areMounted = true));
  afterAll(() => void (areMounted = false));
}
