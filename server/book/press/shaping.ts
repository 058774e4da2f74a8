import { DefaultShaper, type ShapingPlan } from 'fontkit/shapers/DefaultShaper';

// Corrections for the two scripts that fontkit shapes wrongly by itself.

/** fontkit's own puts a dotted circle inside long vowels. */
export class TibetanShaper extends DefaultShaper {
  static override scripts = ['tibt'];

  static override planFeatures(plan: ShapingPlan) {
    plan.add(['abvs', 'blws', 'abvm', 'blwm', 'dist']);
  }
}

const BENGALI = /[\u0980-\u09FF]/;

/**
 * fontkit gives Bengali vowels their initial form inside a word too, which breaks its headline.
 * pdfkit hands features to fontkit as they are, but its types allow only a list.
 */
export const featuresFor = (text: string) =>
  BENGALI.test(text) ? ({ init: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[]) : undefined;
