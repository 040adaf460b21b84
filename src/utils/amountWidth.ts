/** The mean advance of K2D's digits, separators and currency symbols, in em, rounded up. */
const CHARACTER_WIDTH = 0.6;

/** Estimates the width of a formatted amount in dp. Measuring it would take a second layout pass. */
export function estimateAmountWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH;
}
