import { parseDrumMeasures, parseXmlParts, writeDirection, writeDrumNote, writeRest } from '../../../support/musicxml';

const CROSS_HEAD = '<notehead>x</notehead>';
const GRACE_NOTE = writeDrumNote('C5', 0, '<grace/>');

function writeNotations(group: string, mark: string): string {
  return `<notations><${group}>${mark}</${group}></notations>`;
}

/** Plays each instrument once, all on one staff position. */
function parseInstruments(...instruments: [name: string, midiNumber?: number][]): string[] {
  const definition = instruments.map(
    ([name, midiNumber = ''], id) =>
      `<score-instrument id="${id}"><instrument-name>${name}</instrument-name></score-instrument>` +
      `<midi-instrument id="${id}"><midi-unpitched>${midiNumber}</midi-unpitched></midi-instrument>`,
  );
  const measure = instruments.map((_, id) => writeDrumNote('E5', 12, `<instrument id="${id}"/>`));
  return parseXmlParts({ definition: definition.join(''), measures: [measure] }).drumParts[0].notes.map(
    (note) => note.lane,
  );
}

describe('instruments', () => {
  test('midi-unpitched counts from 1', () => {
    expect(parseInstruments(['A', 37], ['B', 43])).toEqual(['kick', 'hihat']);
  });

  test('midi-unpitched counts from 0 when the names say so', () => {
    expect(parseInstruments(['35', 35], ['Closed Hi-Hat', 42])).toEqual(['kick', 'hihat']);
  });

  test('names select the drums that have no number', () => {
    expect(parseInstruments(['Bass Drum'], ['Floor Tom'], ['Ride Cymbal'])).toEqual(['kick', 'tom3', 'ride']);
  });

  test('a marching snare stays a snare whatever its number', () => {
    expect(parseInstruments(['Battery Snare', 51], ['Rim Shot', 53])).toEqual(['snare', 'snare']);
  });

  test('a name takes precedence over the number of another drum', () => {
    expect(parseInstruments(['Kick Drum', 61], ['Ride (edge)', 94], ['Hi-Hat Foot', 41])).toEqual([
      'kick',
      'ride',
      'hihat',
    ]);
  });

  test('the hi-hat and ride of an orchestra kit have no lane', () => {
    expect(parseInstruments(['Snare', 39], ['Closed Hi-Hat', 28], ['Ride', 31])).toEqual(['snare']);
  });

  test('the toms of Guitar Pro are distinguished by name', () => {
    expect(parseInstruments(['High Tom (hit)'], ['Low Tom (hit)'], ['Very Low Tom (hit)'])).toEqual([
      'tom1',
      'tom2',
      'tom3',
    ]);
  });

  test('pitches below the staff under a percussion clef are General MIDI notes', () => {
    const clef = '<attributes><clef><sign>percussion</sign></clef></attributes>';
    const notes = ['C', 'D'].map(
      (step) => `<note><pitch><step>${step}</step><octave>2</octave></pitch><duration>12</duration></note>`,
    );

    expect(parseDrumMeasures([clef, ...notes]).map((note) => note.lane)).toEqual(['kick', 'snare']);
  });

  test('a tablature staff does not double the notes of the staff above it', () => {
    const measure = [
      '<attributes><clef number="1"><sign>percussion</sign></clef><clef number="2"><sign>TAB</sign></clef></attributes>',
      writeDrumNote('C5', 12, '<staff>1</staff>'),
      '<backup><duration>12</duration></backup>',
      writeDrumNote('C5', 12, '<voice>5</voice><staff>2</staff>'),
    ];

    expect(parseDrumMeasures(measure)).toHaveLength(1);
  });

  test('one instrument for the whole kit leaves the choice to the staff position', () => {
    expect(parseInstruments(['Drum Set', 37])).toEqual(['tom1']);
  });

  test('a part that is one snare drum is a snare on every position', () => {
    const { drumParts } = parseXmlParts({ name: 'Snare Drum', measures: [[writeDrumNote('A4')]] });

    expect(drumParts[0].notes[0].lane).toBe('snare');
  });

  test.each([
    ['F4', '', 'kick', undefined],
    ['A4', '', 'tom3', undefined],
    ['D5', '', 'tom2', undefined],
    ['D4', 'x', 'hihat', 'pedal'],
    ['C5', 'x', 'snare', 'sideStick'],
    ['F5', 'x', 'ride', undefined],
    ['F5', 'diamond', 'ride', 'bell'],
    ['G5', 'x', 'hihat', undefined],
    ['G5', 'circle-x', 'hihat', 'open'],
    ['A5', 'x', 'crash', undefined],
  ])('%s with notehead "%s" is %s %s', (position, notehead, lane, articulation) => {
    const [note] = parseDrumMeasures([writeDrumNote(position, 12, `<notehead>${notehead}</notehead>`)]);

    expect([note.lane, note.articulation]).toEqual([lane, articulation]);
  });

  test('positions under a bass clef are read by their staff lines', () => {
    const clef = '<attributes><clef><sign>F</sign></clef></attributes>';

    expect(parseDrumMeasures([clef, writeDrumNote('E3')])[0].lane).toBe('snare');
  });
});

describe('marks', () => {
  test.each([
    ['parentheses', '<notehead parentheses="yes">normal</notehead>', { dynamic: 'ghost' }],
    ['an accent', writeNotations('articulations', '<accent/>'), { dynamic: 'accent' }],
    ['sticking as a lyric', '<lyric><text>l</text></lyric>', { hand: 'L' }],
    [
      'a tremolo',
      `<type>eighth</type>${writeNotations('ornaments', '<tremolo type="single">2</tremolo>')}`,
      { ornament: 'roll', rollEndMs: 250, rollStrokeMs: 62.5 },
    ],
    [
      'an unmeasured tremolo',
      writeNotations('ornaments', '<tremolo type="unmeasured">0</tremolo>'),
      { ornament: 'buzz', rollEndMs: 250 },
    ],
  ])('a snare note keeps %s', (_description, content, expected) => {
    expect(parseDrumMeasures([writeDrumNote('C5', 6, content)])).toMatchObject([expected]);
  });

  test.each([
    [1, 'flam'],
    [2, 'drag'],
  ])('%i grace notes make a %s', (graceCount, ornament) => {
    expect(parseDrumMeasures([GRACE_NOTE.repeat(graceCount), writeDrumNote('C5')])).toMatchObject([
      { timeMs: 0, ornament },
    ]);
  });

  test('a buzz applies only to its own note of a chord', () => {
    const buzz = writeDrumNote('C5', 12, writeNotations('ornaments', '<tremolo type="unmeasured"/>'));

    expect(parseDrumMeasures([buzz, writeDrumNote('F4', 12, '<chord/>')]).map((note) => note.ornament)).toEqual([
      'buzz',
      undefined,
    ]);
  });

  test('an open mark on the first note of a chord opens its hi-hat', () => {
    const kick = writeDrumNote('F4', 12, writeNotations('technical', '<open/>'));

    expect(parseDrumMeasures([kick, writeDrumNote('G5', 12, `<chord/>${CROSS_HEAD}`)])[1].articulation).toBe('open');
  });

  test('sticking as words goes to the first note of the chord that a hand plays', () => {
    const measure = [
      writeDirection('<words>R</words>'),
      writeDrumNote('F4'),
      writeDrumNote('C5', 12, '<chord/>'),
      writeDrumNote('C5'),
    ];

    expect(parseDrumMeasures(measure).map((note) => note.hand)).toEqual([undefined, 'R', undefined]);
  });

  test('a tied note is not struck again', () => {
    expect(parseDrumMeasures([writeDrumNote('C5', 48)], [writeDrumNote('C5', 48, '<tie type="stop"/>')])).toHaveLength(
      1,
    );
  });

  test.each(['<cue/>', '<stem>none</stem><notehead>slash</notehead>'])('a note with %s only takes time', (content) => {
    expect(parseDrumMeasures([writeDrumNote('B4', 12, content), writeDrumNote('C5')])).toMatchObject([{ timeMs: 500 }]);
  });
});

describe('several drum parts', () => {
  const NOTE = writeDrumNote('C5');
  const SNARE_PART = { name: 'Snare Drum', measures: [[writeRest(), NOTE]] };
  const KICK_PART = { name: 'Bass Drum', measures: [[NOTE, writeRest(), NOTE]] };

  test('a kit that is split across parts opens as their union', () => {
    const [part] = parseXmlParts(SNARE_PART, KICK_PART).drumParts;

    expect(part).toMatchObject({ name: 'All drums', isUnion: true });
    expect(part.notes.map(({ timeMs, lane }) => `${timeMs} ${lane}`)).toEqual(['0 kick', '500 snare', '1000 kick']);
  });

  test('parts that share a drum have no union', () => {
    const { drumParts } = parseXmlParts(SNARE_PART, SNARE_PART, KICK_PART);

    expect(drumParts.map(({ name }) => name)).toEqual(['Bass Drum', 'Snare Drum', 'Snare Drum']);
  });
});
