import { findUncreditedNames, listPackageDirectories, readPackageCredits } from '../../scripts/lib/package-credits';

const META_TERMS = { licences: ['MIT'], notices: ['Copyright (c) Meta Platforms, Inc. and affiliates.'] };

test('listPackageDirectories finds scoped and nested packages once each', () => {
  const sources = [
    '/src/app-root.tsx',
    '/node_modules/@babel/runtime/helpers/get.js',
    '/node_modules/@babel/runtime/helpers/set.js',
    '/node_modules/metro/node_modules/metro-runtime/src/require.js',
  ];
  expect(listPackageDirectories(sources)).toEqual([
    'node_modules/@babel/runtime',
    'node_modules/metro/node_modules/metro-runtime',
  ]);
});

test('readPackageCredits merges packages with equal terms', () => {
  expect(readPackageCredits(['node_modules/scheduler', 'node_modules/react'])).toEqual([
    { names: ['react', 'scheduler'], ...META_TERMS },
  ]);
});

test('readPackageCredits splits a licence expression', () => {
  expect(readPackageCredits(['node_modules/pako'])[0].licences).toEqual(['MIT', 'Zlib']);
});

test.each([
  ['is missing', { names: ['scheduler'], ...META_TERMS }],
  ['is listed under another licence', { names: ['react'], ...META_TERMS, licences: ['ISC'] }],
])('findUncreditedNames reports a package that %s', (_title, listedCredit) => {
  expect(findUncreditedNames([{ names: ['react'], ...META_TERMS }], [listedCredit])).toEqual(['react']);
});
