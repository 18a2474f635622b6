import zeroClauseBsd from '@assets/licences/0bsd.txt';
import apache from '@assets/licences/apache-2.0.txt';
import twoClauseBsd from '@assets/licences/bsd-2-clause.txt';
import threeClauseBsd from '@assets/licences/bsd-3-clause.txt';
import shareAlike from '@assets/licences/cc-by-sa-3.0.txt';
import dtoa from '@assets/licences/dtoa.txt';
import fftpack from '@assets/licences/fftpack.txt';
import isc from '@assets/licences/isc.txt';
import mitVariant from '@assets/licences/mit-modern-variant.txt';
import mit from '@assets/licences/mit.txt';
import ncsa from '@assets/licences/ncsa.txt';
import openFont from '@assets/licences/ofl-1.1.txt';
import unicode from '@assets/licences/unicode-3.0.txt';
import zlib from '@assets/licences/zlib.txt';

type Licence = {
  name: string;
  /** The text is an asset, which keeps it out of the JavaScript bundle. */
  moduleId: number;
};

/** Keyed by SPDX identifier, where the licence has one. */
export const LICENCES: Record<string, Licence> = {
  '0BSD': { name: '0BSD', moduleId: zeroClauseBsd },
  'Apache-2.0': { name: 'Apache 2.0', moduleId: apache },
  'BSD-2-Clause': { name: 'BSD 2-Clause', moduleId: twoClauseBsd },
  'BSD-3-Clause': { name: 'BSD 3-Clause', moduleId: threeClauseBsd },
  'CC-BY-SA-3.0': { name: 'CC BY-SA 3.0', moduleId: shareAlike },
  dtoa: { name: 'Lucent', moduleId: dtoa },
  FFTPACK: { name: 'FFTPACK', moduleId: fftpack },
  ISC: { name: 'ISC', moduleId: isc },
  MIT: { name: 'MIT', moduleId: mit },
  'MIT-Modern-Variant': { name: 'Old MIT', moduleId: mitVariant },
  NCSA: { name: 'NCSA', moduleId: ncsa },
  'OFL-1.1': { name: 'SIL OFL 1.1', moduleId: openFont },
  'Unicode-3.0': { name: 'Unicode 3.0', moduleId: unicode },
  Zlib: { name: 'zlib', moduleId: zlib },
};
