/** The shapes that these pages crop photos to. */
export const FRAMES = { cover: { width: 35, height: 24 }, square: { width: 1, height: 1 } };

/** The app's look, in fonts that the reader's computer already has. */
export const STYLES = `
* { box-sizing: border-box; margin: 0; }
body {
  font: 16px/1.5 Montserrat, 'Avenir Next', system-ui, sans-serif;
  color: #24323F; background: #FFFFFF; overflow-wrap: anywhere;
}
a { color: inherit; text-decoration: none; }
img, svg, audio, video { display: block; width: 100%; }
main, section { display: grid; gap: 24px; max-width: 760px; margin: auto; padding: 32px 20px 48px; }

.bar, .cover { background: #96D2D3; }
.bar a { display: block; max-width: 760px; margin: auto; padding: 16px 20px; font-weight: 700; }
.cover { padding: 40px 20px 32px; text-align: center; }
.cover .picture { max-width: 360px; margin: 0 auto 24px; border-radius: 20px; box-shadow: 0 0 0 6px #FFFFFF; }
.picture { aspect-ratio: ${FRAMES.cover.width} / ${FRAMES.cover.height}; object-fit: cover; overflow: hidden; background: #E9FAF8; }

h1 { font-size: 32px; }
h2 { font-size: 21px; }
.title { font-weight: 700; line-height: 1.25; }
.eyebrow {
  font-size: 12px; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase;
  color: #0F6F6A;
}
.note { font-size: 14px; color: #526170; }
.prose { font: 18px/1.65 Literata, Georgia, serif; white-space: pre-wrap; }
.opening { margin-top: 12px; font-style: italic; }
.absent { padding: 16px; border-radius: 14px; background: #FFF4D1; }

article, .shelf a, .turn a { border: 1px solid #E9EEF2; border-radius: 20px; overflow: hidden; }
.shelf { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr)); gap: 16px; }
.shelf a { padding-bottom: 14px; }
.shelf .picture { margin-bottom: 12px; }
.shelf p { padding: 1px 14px; }
.turn { display: flex; gap: 16px; }
.turn a { flex: 1; padding: 16px; border-color: #DCD6F0; background: #F1EEFA; }

article { display: grid; gap: 12px; padding: clamp(16px, 4vw, 28px); }
article h2 { margin-top: -8px; }
.added { padding: 16px 20px; border-radius: 20px; background: #F1EEFA; }
article ~ .added { margin: -14px 0 0 clamp(16px, 4vw, 28px); }
.added .eyebrow { color: #6B5CA5; }
.added .prose { font-style: italic; }
.letter { border-color: #FFE08A; background: #FFFBF0; }
.special .eyebrow::before { content: '✦ '; color: #805900; }
.photos { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.photos img { height: auto; aspect-ratio: 1; object-fit: cover; border-radius: 12px; }
.photos video { height: auto; max-height: 80vh; aspect-ratio: 1; border-radius: 12px; background: #24323F; }
.photos figure:first-child:nth-last-child(odd) { grid-column: span 2; }
.photos figure:first-child:nth-last-child(odd) :is(img, video) { aspect-ratio: auto; }
figcaption { padding: 4px 2px; }

@media print { nav.bar, nav.turn, audio { display: none; } figure { break-inside: avoid; } }
`;
