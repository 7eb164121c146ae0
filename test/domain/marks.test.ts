import * as fc from 'fast-check';

import { roundToTenth } from '@/domain/decimal';
import { calculateFinalsOutcome, finalsFormSchema } from '@/domain/finals';
import { getMarkPercent, getOverallAverage, markFormSchema, weightedAverage } from '@/domain/marks';

import { buildMark } from '../support/builders';

const parseMarkForm = (fields) =>
  markFormSchema.safeParse(buildMark({ score: '7', maxScore: '10', weight: '1', ...fields }));

test.each(['7,5', '7.5', ' 7.50 ', '７.５', '٧٫٥', '۷،۵', '७.५', '৭.৫', '๗.๕', '၇.၅'])(
  'the score "%s" out of 10 is 75 percent',
  (score) => {
    expect(getMarkPercent(parseMarkForm({ score }).data)).toBe(75);
  },
);

test('۱۸ out of ۲۰ is 90 percent', () => {
  expect(getMarkPercent(parseMarkForm({ score: '۱۸', maxScore: '۲۰' }).data)).toBe(90);
});

test.each(['٢٥٪', '%25', '２５％'])('the weight "%s" is 25', (weight) => {
  expect(parseMarkForm({ weight }).data.weight).toBe(25);
});

test.each([
  ['score', '7x', 'numberInvalid'],
  ['score', '', 'numberInvalid'],
  ['score', '1e3', 'numberInvalid'],
  ['score', '-1', 'scoreRange'],
  ['maxScore', '1,000', 'numberAmbiguous'],
  ['maxScore', '0', 'maxScoreRange'],
  ['weight', '0', 'weightRange'],
  ['weight', '100.5', 'weightRange'],
])('the %s "%s" is an error on that field', (field, text, message) => {
  expect(parseMarkForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
});

test('23 out of 80 rounds half up', () => {
  expect(roundToTenth(getMarkPercent({ score: 23, maxScore: 80 }))).toBe(28.8);
});

test('rounding agrees with integer arithmetic', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.constantFrom(16, 80, 400, 2000), (score, maxScore) => {
      expect(roundToTenth((score / maxScore) * 100)).toBe(
        Math.floor((score * 2000 + maxScore) / (2 * maxScore)) / 10,
      );
    }),
  );
});

test('bonus marks count up to 150 percent', () => {
  expect(weightedAverage([buildMark({ score: 200 })])).toBe(150);
});

test('weights are relative', () => {
  expect(weightedAverage([buildMark(), buildMark({ score: 30, maxScore: 50, weight: 3 })])).toBe(65);
});

test('no marks give no average', () => {
  expect(weightedAverage([])).toBeNull();
});

test('each subject counts equally in the overall average', () => {
  expect(
    getOverallAverage([buildMark({ weight: 50 }), buildMark(), buildMark({ subjectId: 'art', score: 60 })]),
  ).toBe(70);
});

test.each([
  [70, 75, 40, { kind: 'required', percent: expect.closeTo(82.5) }],
  [90, 93, 30, { kind: 'required', percent: expect.closeTo(100) }],
  [50, 90, 30, { kind: 'unreachable', maxPercent: expect.closeTo(65) }],
  [90, 63, 30, { kind: 'secured' }],
  [88.2, 90, 15, { kind: 'unreachable', maxPercent: 89.9 }],
  [70, 75, 60, { kind: 'required', percent: 78.4 }],
  [85.7, 90, 30, { kind: 'unreachable', maxPercent: 89.9 }],
  [90, 63.01, 30, { kind: 'required', percent: 0.1 }],
])(
  'average %d, target %d and weight %d give the right outcome',
  (average, target, finalWeight, expectedOutcome) => {
    expect(calculateFinalsOutcome({ average, target, finalWeight })).toEqual(expectedOutcome);
  },
);

test('the outcome agrees with a search in integer tenths of a percent', () => {
  const tenths = fc.integer({ min: 0, max: 1500 });
  fc.assert(
    fc.property(tenths, tenths, fc.integer({ min: 1, max: 99 }), (average, target, finalWeight) => {
      const getGrade = (exam) => average * (100 - finalWeight) + exam * finalWeight;
      const lowestExam = [...Array(1001).keys()].find((exam) => getGrade(exam) >= target * 100);
      const outcome = calculateFinalsOutcome({ average: average / 10, target: target / 10, finalWeight });
      if (lowestExam === undefined) expect(outcome.maxPercent).toBe(Math.floor(getGrade(1000) / 100) / 10);
      else
        expect(outcome).toEqual(
          lowestExam === 0 ? { kind: 'secured' } : { kind: 'required', percent: lowestExam / 10 },
        );
    }),
  );
});

test.each(['0', '100'])('a final weight of %s is refused', (finalWeight) => {
  expect(finalsFormSchema.safeParse({ average: '70', target: '75', finalWeight }).success).toBe(false);
});

test('a typed percent sign is accepted', () => {
  expect(finalsFormSchema.parse({ average: '70%', target: '75,5 %', finalWeight: '40' })).toEqual({
    average: 70,
    target: 75.5,
    finalWeight: 40,
  });
});
