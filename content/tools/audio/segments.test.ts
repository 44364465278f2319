import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repairDiphones } from './segments';

const repairPhones = (phones, diphones) =>
  repairDiphones(
    phones.map((phone) => ({ phone, seconds: 1 })),
    new Set(diphones),
  ).map(({ phone, seconds }) => [phone, seconds]);

test('a stop merges with its own aspirate', () => {
  assert.deepEqual(repairPhones(['a', 'dh', 'ddh'], ['a-dh', 'a-ddh']), [
    ['a', 1],
    ['ddh', 2],
  ]);
});

test('an aspirate is split into a stop and h', () => {
  assert.deepEqual(repairPhones(['gh', 'n'], ['g-h', 'h-n']), [
    ['g', 0.6],
    ['h', 0.4],
    ['n', 1],
  ]);
});

test('a diphone without a substitute is an error', () => {
  assert.throws(() => repairPhones(['k', 'l'], []), /no diphone k-l/);
});
