import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  useTypeface,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { boardColors } from '@/lib/theme';

import { getFontSize, getLineWidth, type Drawing } from './drawing';
import { BOARD_SIZE, type Point } from './geometry';
import { createOutlinePath } from './outline';

const FONT_FAMILY = 'Inter';
const LABEL = { fontSize: 26, paddingX: 14, paddingY: 7, radius: 12, offset: 14 };

/** Draws on a Skia canvas in board units. */
export class BoardPainter {
  private readonly linePaint = Skia.Paint();
  private readonly fillPaint = Skia.Paint();

  constructor(private readonly fonts: SkTypefaceFontProvider) {
    this.linePaint.setAntiAlias(true);
    this.linePaint.setStyle(PaintStyle.Stroke);
    this.linePaint.setStrokeCap(StrokeCap.Round);
    this.linePaint.setStrokeJoin(StrokeJoin.Round);
    this.fillPaint.setAntiAlias(true);
  }

  paintDrawing(
    canvas: SkCanvas,
    drawing: Drawing,
    color: string = boardColors[drawing.color],
  ): void {
    const [origin] = drawing.points;
    if (!origin) return;
    if (drawing.text) {
      const paragraph = this.layOutText(drawing.text, getFontSize(drawing.size), color);
      const box = getTextBox(paragraph, origin);
      paragraph.paint(canvas, box.x, box.y);
      paragraph.dispose();
      return;
    }
    const path = createOutlinePath(drawing);
    this.linePaint.setColor(Skia.Color(color));
    this.linePaint.setStrokeWidth(getLineWidth(drawing.size));
    canvas.drawPath(path, this.linePaint);
    path.dispose();
  }

  /** Draws `name` in a pill beside the last point of `drawing`. */
  paintAuthorLabel(canvas: SkCanvas, drawing: Drawing, name: string): void {
    const box = this.measureText(drawing);
    const tip = box ? { x: box.x + box.width, y: box.y + box.height } : drawing.points.at(-1);
    if (!tip) return;
    const paragraph = this.layOutText(name, LABEL.fontSize, boardColors.paper);
    const width = paragraph.getLongestLine() + 2 * LABEL.paddingX;
    const height = paragraph.getHeight() + 2 * LABEL.paddingY;
    const x = Math.min(tip.x + LABEL.offset, BOARD_SIZE.width - width);
    const y = Math.min(tip.y + LABEL.offset, BOARD_SIZE.height - height);
    this.fillPaint.setColor(Skia.Color(boardColors[drawing.color]));
    canvas.drawRRect(
      { rect: { x, y, width, height }, rx: LABEL.radius, ry: LABEL.radius },
      this.fillPaint,
    );
    paragraph.paint(canvas, x + LABEL.paddingX, y + LABEL.paddingY);
    paragraph.dispose();
  }

  /** Returns the area that a text occupies, or undefined for a pen stroke or shape. */
  measureText({ text, size, points: [origin] }: Drawing): TextBox | undefined {
    if (!text || !origin) return undefined;
    const paragraph = this.layOutText(text, getFontSize(size), boardColors.black);
    const box = getTextBox(paragraph, origin);
    paragraph.dispose();
    return box;
  }

  private layOutText(text: string, fontSize: number, color: string): SkParagraph {
    const builder = Skia.ParagraphBuilder.Make({}, this.fonts);
    builder.pushStyle({ fontFamilies: [FONT_FAMILY], fontSize, color: Skia.Color(color) });
    const paragraph = builder.addText(text).build();
    paragraph.layout(BOARD_SIZE.width);
    return paragraph;
  }
}

export interface TextBox extends Point {
  width: number;
  height: number;
}

/** A text that would cross the right or bottom edge moves back onto the page. */
function getTextBox(paragraph: SkParagraph, origin: Point): TextBox {
  const width = paragraph.getLongestLine();
  const height = paragraph.getHeight();
  return {
    x: Math.max(0, Math.min(origin.x, BOARD_SIZE.width - width)),
    y: Math.max(0, Math.min(origin.y, BOARD_SIZE.height - height)),
    width,
    height,
  };
}

/** Returns a painter, which is replaced once when the board's typeface has loaded. */
export function useBoardPainter(): BoardPainter {
  const typeface = useTypeface(Inter_600SemiBold);
  return useMemo(() => {
    const fonts = Skia.TypefaceFontProvider.Make();
    if (typeface) fonts.registerFont(typeface, FONT_FAMILY);
    return new BoardPainter(fonts);
  }, [typeface]);
}
