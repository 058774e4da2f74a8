import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { parse } from 'date-fns/parse';
import { TextInput } from 'react-native';

import { App } from '../../App';
import { FakeHealthSource } from '../../dev/fakeHealthSource';
import { VoiceInboxInMemory } from '../../dev/voiceInbox';
import { Session } from '../../src/services/session/Session';
import { TestMicrophone, TestSpeaker } from '../../src/services/test/audioStandIns';
import { photoStandIn } from '../../src/services/test/photoStandIn';
import { privacyStandIns } from '../../src/services/test/privacyStandIns';
import { online, TestPhone } from '../../src/services/test/TestPhone';
import { Playback } from '../../src/services/voice/Playback';
import { aPrinter, CheckoutView } from './bookStandIns';
import { ClipView } from './ClipView';
import { InitialRoute } from './InitialRoute';

function DatePicker({ mode, value, onPick }) {
  const pick = (text) => onPick(parse(text, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', value));
  return <TextInput aria-label="Picker" onChangeText={pick} />;
}

/** The whole app on a test phone, against the real server. `account` is a test's way in behind it. */
export class AppPhone extends TestPhone {
  /** What the next trip to the photo library picks: the fields of `aLibraryPhoto` for each. */
  library = [];
  microphone = new TestMicrophone(this.folder);
  speaker = new TestSpeaker();
  /** The files that reached the share sheet. */
  shared = [];
  /** The text that was shared or copied. */
  sentText = [];
  isKeptAwake = false;
  reconnectListeners = new Set();

  /** Stand-ins for the phone's hardware. A test may replace one before `open`. */
  hardware = {
    CheckoutView,
    ClipView,
    appearance: { setTheme: jest.fn(), setBackground: jest.fn(async () => {}) },
    ...privacyStandIns(this.folder),
    connectivity: {
      onReconnect: (listener) => {
        this.reconnectListeners.add(listener);
        return () => this.reconnectListeners.delete(listener);
      },
    },
    DatePicker,
    haptics: { tap: () => {}, success: () => {} },
    microphone: this.microphone,
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    health: new FakeHealthSource(),
    keepAwake: () => {
      this.isKeptAwake = true;
      return () => void (this.isKeptAwake = false);
    },
    photos: photoStandIn(this),
    playback: new Playback(this.speaker),
    printer: aPrinter(),
    sharing: {
      share: async (file) => void this.shared.push(file),
      download: async (from, name) => {
        const outbox = this.services.mediaFolderOf('outbox');
        await outbox.download(from, name);
        return outbox.uriOf(name);
      },
      clear: async () => {},
    },
    snapshots: { share: jest.fn(async () => {}) },
    SheetTextInput: BottomSheetTextInput,
    voiceInbox: new VoiceInboxInMemory(),
    textSharing: {
      share: async (message) => void this.sentText.push(message),
      copy: async (text) => void this.sentText.push(text),
    },
  };

  constructor() {
    super(process.env.TEST_API_URL);
  }

  /** Launches the app. Called again, it kills the app that is running and launches afresh. */
  async open(route) {
    await cleanupAsync();
    const services = { ...this.services, ...this.hardware };
    this.appSession = new Session(services);
    await renderAsync(
      <InitialRoute value={route}>
        <App services={{ ...services, session: this.appSession }} />
      </InitialRoute>,
    );
    return this;
  }

  /** Launches with only this screen mounted, over what the test has saved. Nothing lies behind it. */
  openScreen(name, params) {
    return this.open({ name, params });
  }

  openTab(screen) {
    return this.openScreen('Tabs', { screen });
  }

  /** Saves through the running app, whose screens hear of it at once. */
  saveInApp(kind, data, id = this.services.newId()) {
    return this.appSession.account.records.save({ kind, id, data });
  }

  async discard() {
    // The app says that an account is deleted before it has finished wiping it.
    await this.appSession?.tidying;
    await super.discard();
  }

  async reconnect() {
    this.network = online;
    await act(async () => this.reconnectListeners.forEach((listener) => listener()));
  }
}

/** Presses the button, or the control of another role, that has this name. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) field. */
export async function pick(label, text) {
  await tap(new RegExp(`^${label}:`));
  await type('Picker', text);
}
