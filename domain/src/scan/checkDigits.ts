/** Each test takes a whole number, whose last character is its check. */
export type CheckRule = (number: string) => boolean;

/** Letters count as the last digit of their ASCII code, less `letterShift`. */
function digitsOf(text: string, letterShift = 0): number[] {
  return [...text].map((c) => (c <= "9" ? Number(c) : (c.charCodeAt(0) - letterShift) % 10));
}

function weigh(digits: number[], weights: number[]): number {
  return digits.reduce((sum, digit, i) => sum + digit * (weights[i % weights.length] ?? 0), 0);
}

const upToTen = (sum: number): number => (10 - (sum % 10)) % 10;

function endingIn(check: (body: string) => number | string): CheckRule {
  return (number) => String(check(number.slice(0, -1))) === number.slice(-1);
}

const gs1Sum = (body: string): number => weigh(digitsOf(body).reverse(), [3, 1]);

export const gs1CheckDigit = (body: string): number => upToTen(gs1Sum(body));

export const gs1 = endingIn(gs1CheckDigit);
export const glsGerman = endingIn((body) => upToTen(gs1Sum(body) + 1));
export const fedex = endingIn((body) => (weigh(digitsOf(body).reverse(), [1, 3, 7]) % 11) % 10);
export const alternating = endingIn((body) => upToTen(weigh(digitsOf(body, 3), [1, 2])));
export const ups: CheckRule = (number) => alternating(number.slice(2));
export const dhlWaybill = endingIn((body) => Number(body) % 7);
export const identcode = endingIn((body) => upToTen(weigh(digitsOf(body), [4, 9])));

export const luhn = endingIn((body) => {
  const doubled = digitsOf(body)
    .reverse()
    .map((digit, i) => (i % 2 ? digit : digit * 2));
  return upToTen(weigh(digitsOf(doubled.join("")), [1]));
});

const s10Serial = endingIn((body) => {
  const check = 11 - (weigh(digitsOf(body), [8, 6, 4, 2, 3, 5, 9, 7]) % 11);
  return check === 11 ? 5 : check % 10;
});
export const s10: CheckRule = (number) => s10Serial(number.slice(2, 11));

/** ISO 7064 mod 37,36. */
export const dpd = endingIn((body) => {
  const carried = [...body].reduce((p, c) => (((p + parseInt(c, 36)) % 36 || 36) * 2) % 37, 36);
  return ((37 - carried) % 36).toString(36).toUpperCase();
});
