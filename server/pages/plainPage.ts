import { PLUMLET_MARK } from '@plumlet/core/garden/shapes';
import escapeHtml from 'escape-html';

export interface Section {
  title: string;
  paragraphs: string[];
}

export interface Page {
  title: string;
  sections: Section[];
  seeAlso: { label: string; href: string };
}

const sectionHtml = ({ title, paragraphs }: Section) =>
  `<h2>${escapeHtml(title)}</h2>${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('')}`;

/** Everything in a `Page` is text, and is escaped here. */
export const plainPage = ({ title, sections, seeAlso }: Page) => `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Plumlet</title>
<style>
  body { max-width: 38rem; margin: 0 auto; padding: 2rem 1.25rem 3rem; background: #E9FAF8;
    color: #24323F; font: 17px/1.55 system-ui, sans-serif; overflow-wrap: break-word; }
  svg { width: 56px; }
  h1 { margin: 0.25rem 0; font: 600 2rem/1.2 Georgia, serif; }
  h2 { margin: 2rem 0 0; font: 600 1.25rem/1.3 Georgia, serif; }
  a { display: inline-block; padding: 0.6rem 0; color: inherit; font-weight: 600; }
  @media (prefers-color-scheme: dark) { body { background: #11181F; color: #E4EAF0; } }
</style>
<main>
  <div aria-hidden="true">${PLUMLET_MARK}</div>
  <h1>${escapeHtml(title)}</h1>
  ${sections.map(sectionHtml).join('\n')}
  <a href="${escapeHtml(seeAlso.href)}">${escapeHtml(seeAlso.label)}</a>
</main>
</html>`;
