export type TextScript = 'latin' | 'japanese';

export interface TextFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextElement {
  text: string;
  frame?: TextFrame;
}

export interface TextLine extends TextElement {
  elements: TextElement[];
}

export interface TextBlock extends TextElement {
  lines: TextLine[];
}

/** The part of ML Kit's result that the app may use. It has no confidence values. */
export interface RecognizedText {
  text: string;
  blocks: TextBlock[];
}

/** On-device OCR. */
export interface TextRecognizer {
  /** `imageUri` is a local image that the `ImageProcessor` saved. */
  recognizeText(imageUri: string, script: TextScript): Promise<RecognizedText>;
}
