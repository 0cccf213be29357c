export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let at = 0; at < a.length; at++) total += (a[at] ?? 0) * (b[at] ?? 0);
  return total;
}

export function logSumExp(logits: readonly number[]): number {
  const peak = Math.max(...logits);
  return peak + Math.log(sum(logits.map((logit) => Math.exp(logit - peak))));
}

export function softmax(logits: readonly number[]): number[] {
  const total = logSumExp(logits);
  return logits.map((logit) => Math.exp(logit - total));
}

export function sigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

export function indexOfMax(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}
