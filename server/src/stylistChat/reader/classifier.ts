import { sum } from 'es-toolkit';

/** What a classifier sees: word features, and the sentence embedding when the model is at hand. */
export type Evidence = { features: string[]; meaning: ArrayLike<number> | null };

export type LabelWeights = { features: Record<string, number>; meaning: number[] };

/** The bias is a feature too, and has its own value for each way of reading. */
export const biasOf = ({ meaning }: Evidence): string => (meaning ? '#with-meaning' : '#words-alone');

const logitOf = (weights: LabelWeights, evidence: Evidence): number => {
  const { features, meaning } = evidence;
  let total = weights.features[biasOf(evidence)] ?? 0;
  for (const feature of features) if (Object.hasOwn(weights.features, feature)) total += weights.features[feature] ?? 0;
  if (meaning) for (let at = 0; at < meaning.length; at++) total += (weights.meaning[at] ?? 0) * (meaning[at] ?? 0);
  return total;
};

/** Each label's probability under a linear softmax model. */
export const classify = <Label extends string>(
  model: Record<Label, LabelWeights>,
  evidence: Evidence,
): { label: Label; chance: number }[] => {
  const labels = Object.keys(model) as Label[];
  const logits = labels.map((label) => logitOf(model[label], evidence));
  const highest = Math.max(...logits);
  const odds = logits.map((logit) => Math.exp(logit - highest));
  const total = sum(odds);
  return labels.map((label, at) => ({ label, chance: (odds[at] ?? 0) / total }));
};
