export const number = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ',');
export const count = (value: number, noun: string): string =>
  `${number(value)} ${noun}${value === 1 ? '' : 's'}`;
export const percent = (share: number): string => `${Math.round(share * 100)}%`;
