import { CARE_ACTIONS } from '@plumlet/core/care/actions';
import { RANGES } from '@plumlet/core/records/fields';

import { prebuildWith } from './test/prebuild';

const project = prebuildWith('withSiriIntents', 'ios');

const swift = () => project.read('Sample/SpokenEntryIntents.swift');
const captured = (pattern) => [...swift().matchAll(pattern)].map(([, text]) => text);

it('adds the intents to the sources that Xcode compiles', () => {
  expect(project.read('Sample.xcodeproj/project.pbxproj')).toContain(
    'SpokenEntryIntents.swift in Sources',
  );
});

it('offers exactly the actions that the app files', () => {
  const choices = captured(/^ {2}case (.+)$/gm).flatMap((line) => line.split(', '));
  const fixed = captured(/leaveNote\("(\w+)"/g);

  expect(new Set([...choices, ...fixed])).toEqual(new Set(CARE_ACTIONS));
});

it('checks a bottle against the same range as the app', () => {
  expect(swift()).toContain(`(${RANGES.bottleMl.min}...${RANGES.bottleMl.max}).contains(ml)`);
});

it('names the app in every phrase, as Siri requires', () => {
  const phrases = captured(/phrases: \[([^\]]+)\]/g).flatMap((list) => list.match(/"[^"]+"/g));

  expect(phrases).not.toEqual([]);
  expect(phrases.filter((phrase) => !phrase.includes('\\(.applicationName)'))).toEqual([]);
});

it('stays within Siri’s ten shortcuts', () => {
  expect(swift().match(/AppShortcut\(/g).length).toBeLessThanOrEqual(10);
});

it('lets every intent name a child', () => {
  expect(swift().match(/var childName: String\?/g)).toHaveLength(
    swift().match(/: AppIntent /g).length,
  );
});
