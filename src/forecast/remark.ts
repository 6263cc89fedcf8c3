/** One sentence about what Save will do. */
export interface Remark {
  readonly text: string;
  readonly isWarning: boolean;
}

export const fact = (text: string): Remark => ({ text, isWarning: false });
export const warning = (text: string): Remark => ({ text, isWarning: true });
