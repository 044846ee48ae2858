import { strToU8, zlibSync } from 'fflate';
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  StandardFonts,
} from 'pdf-lib';

import type { Label } from './labels';
import { getLabelLayout, type LabelLayout, type TextStyle } from './layout';
import { createQrCode } from './qrCode';
import {
  countLabelsPerPage,
  type Frame,
  getLabelFrame,
  type LabelSheet,
} from './sheets';
import { wrapText } from './wrapText';

/** Resolves to a base64 JPEG of the label's text frame, drawn with the system's fonts. */
export type TextRasterizer = (label: Label) => Promise<string>;

/** A rectangle in PDF coordinates, whose origin is the bottom left of the page. */
interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The position of the baseline above the bottom of a line, as a fraction of its height. */
const BASELINE_RATIO = 0.24;

/**
 * A PDF of label sheets. Text that PDF's built-in Helvetica can encode is drawn
 * with it. Any other is rasterized, because no embeddable font has every script.
 */
export class LabelDocument {
  private readonly regularFont: PDFFont;
  private readonly boldFont: PDFFont;
  private readonly encodableCodePoints: Set<number>;
  private page: PDFPage;

  private constructor(
    private readonly document: PDFDocument,
    private readonly sheet: LabelSheet,
    private nextIndex: number,
    private readonly rasterizeText: TextRasterizer,
  ) {
    this.regularFont = document.embedStandardFont(StandardFonts.Helvetica);
    this.boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
    this.encodableCodePoints = new Set(this.regularFont.getCharacterSet());
    this.page = this.addPage();
    document.catalog
      .getOrCreateViewerPreferences()
      .setPrintScaling(PrintScaling.None);
  }

  /** `skippedCount` leaves the first labels of a partly used sheet empty. */
  static async create(
    sheet: LabelSheet,
    skippedCount: number,
    rasterizeText: TextRasterizer,
  ): Promise<LabelDocument> {
    return new LabelDocument(
      await PDFDocument.create(),
      sheet,
      skippedCount,
      rasterizeText,
    );
  }

  async addLabel(label: Label): Promise<void> {
    if (this.nextIndex === countLabelsPerPage(this.sheet)) {
      this.page = this.addPage();
      this.nextIndex = 0;
    }
    const labelFrame = getLabelFrame(this.sheet, this.nextIndex++);
    const layout = getLabelLayout(this.sheet, label);
    const textRectangle = this.toRectangle(labelFrame, layout.textFrame);
    this.drawCode(label.link, this.toRectangle(labelFrame, layout.codeFrame));
    if (this.canEncode(label.title + label.subtitle)) {
      this.drawText(label, layout, textRectangle);
    } else {
      this.page.drawImage(
        await this.document.embedJpg(await this.rasterizeText(label)),
        textRectangle,
      );
    }
  }

  save(): Promise<Uint8Array> {
    return this.document.save();
  }

  private addPage(): PDFPage {
    return this.document.addPage([
      this.sheet.page.width,
      this.sheet.page.height,
    ]);
  }

  private canEncode(text: string): boolean {
    return Array.from(text).every(character =>
      this.encodableCodePoints.has(character.codePointAt(0) ?? 0),
    );
  }

  private toRectangle(
    labelFrame: Frame,
    { left, top, width, height }: Frame,
  ): Rectangle {
    return {
      x: labelFrame.left + left,
      y: this.sheet.page.height - labelFrame.top - top - height,
      width,
      height,
    };
  }

  /** The modules go into a compressed stream: an operator object for each would exhaust the memory. */
  private drawCode(link: string, { x, y, width, height }: Rectangle): void {
    const { size, runs } = createQrCode(link);
    const { context } = this.document;
    const path = runs
      .map(({ column, row, length }) => `${column} ${row} ${length} 1 re`)
      .join('\n');
    // pdf-lib's `flateStream` has a fixed compression level, which is slow on Hermes.
    const form = context.stream(zlibSync(strToU8(`${path}\nf`), { level: 1 }), {
      Filter: 'FlateDecode',
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, size, size],
    });
    this.page.pushOperators(
      pushGraphicsState(),
      concatTransformationMatrix(
        width / size,
        0,
        0,
        -height / size,
        x,
        y + height,
      ),
      drawObject(this.page.node.newXObject('Code', context.register(form))),
      popGraphicsState(),
    );
  }

  private drawText(
    label: Label,
    layout: LabelLayout,
    { x, y, width, height }: Rectangle,
  ): void {
    const wrapLines = (
      text: string,
      font: PDFFont,
      style: TextStyle,
    ): { text: string; font: PDFFont; style: TextStyle }[] =>
      wrapText(
        text,
        style.maximumLineCount,
        line => font.widthOfTextAtSize(line, style.fontSize) <= width,
      ).map(line => ({
        text: line,
        font,
        style,
      }));
    const lines = [
      ...wrapLines(label.title, this.boldFont, layout.titleStyle),
      ...wrapLines(label.subtitle, this.regularFont, layout.subtitleStyle),
    ];
    const textHeight = lines.reduce(
      (sum, line) => sum + line.style.lineHeight,
      0,
    );
    let lineBottom = y + (height + textHeight) / 2;
    lines.forEach(({ text, font, style }) => {
      lineBottom -= style.lineHeight;
      this.page.drawText(text, {
        x,
        y: lineBottom + style.lineHeight * BASELINE_RATIO,
        font,
        size: style.fontSize,
      });
    });
  }
}
