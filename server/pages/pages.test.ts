import { deletionPage, privacyPage } from './pages';
import { plainPage } from './plainPage';

const SETTINGS = {
  publicUrl: 'https://journal.example.org',
  mailFrom: 'Plumlet <hello@example.org>',
};

describe.each([
  ['the privacy policy', privacyPage],
  ['the page on deleting an account', deletionPage],
])('%s', (_, page) => {
  const htmlWith = (settings) => plainPage(page({ ...SETTINGS, ...settings }));

  it('names the operator, as text', () => {
    expect(htmlWith({ operatorName: 'Plum & <b>Co</b>' })).toContain(
      'Plum &amp; &lt;b&gt;Co&lt;/b&gt;',
    );
  });

  it('gives the operator’s contact', () => {
    expect(htmlWith({ operatorContact: 'privacy@example.org' })).toContain('privacy@example.org');
  });

  it('names the server when no operator is set', () => {
    expect(htmlWith({})).toContain('whoever runs journal.example.org');
  });

  it('gives the mail’s sender when no contact is set', () => {
    expect(htmlWith({})).toContain('Plumlet &lt;hello@example.org&gt;');
  });
});
