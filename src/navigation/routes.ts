import type { PhotoItem } from '@plumlet/core/book/types';
import type { MemoryType } from '@plumlet/core/records/memory';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type MemoriesTabRoutes = {
  Shelf: undefined;
  Chapter: { id: string };
  Search: undefined;
};

export type TabRoutes = {
  Home: undefined;
  Log: undefined;
  Timeline: undefined;
  Memories: NavigatorScreenParams<MemoriesTabRoutes> | undefined;
  Settings: undefined;
};

/** An entry to edit, or the child to add one for. */
export type EntryTarget = { id: string } | { childId: string };

export type Routes = {
  // Signed out
  Welcome: undefined;
  CreateAccount: undefined;
  SignIn: undefined;
  AskForCode: { email: string };

  // Signed out or in
  EnterCode: { email: string; closesOpener?: boolean };

  // Getting started
  ConfirmNewAccount: undefined;
  Notice: undefined;
  StageSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Writing
  MemoryEditor: {
    id?: string;
    draftId?: string;
    type?: MemoryType;
    chapterId?: string;
    first?: boolean;
  };
  CatchUp: undefined;

  // Reading
  Memory: { id: string };
  LinesEditor: { memoryId: string; id?: string };
  Photos: { id: string; photoId: string; offersMemory?: boolean };
  /** Also in the Memories tab. From anywhere else it opens here, so that Back returns there. */
  Chapter: { id: string };
  ChapterEditor: { id: string };
  RecentlyDeleted: undefined;
  ShareMemory: { id: string };
  ShareChapter: { id: string };

  // The book
  Book: undefined;
  BookSpreads: undefined;
  BookPage: undefined;
  BookZoom: undefined;
  BookLeftOut: undefined;
  BookChapter: { id: string };
  BookWords: undefined;
  BookCoverPhoto: undefined;
  BookCrop: { photo: PhotoItem };
  BookOrders: undefined;
  Checkout: { orderId: string; url: string };
  ListeningCodes: undefined;

  // Cycle and pregnancy
  Cycle: undefined;
  Weight: undefined;
  PregnancyWeek: undefined;
  KickCounter: { id: string } | undefined;
  ContractionTimer: { id: string } | undefined;
  BirthStory: { id: string };
  BirthStoryEditor: { id: string; isNewBirth?: boolean };

  // Children
  AddChild: { dueDate?: string } | undefined;
  NameAndDates: undefined;
  BigMoment: { journalId: string };

  // Baby logs
  CareLog: { day: string; childId?: string } | undefined;
  CareEditor: EntryTarget & { day?: string };
  GrowthLog: undefined;
  GrowthEditor: EntryTarget;

  // Settings
  Export: undefined;
  Storage: undefined;
  Privacy: undefined;
  ChangeName: undefined;
  ChangeEmail: undefined;
  Email: undefined;
  ChangePassword: undefined;

  // Family
  Family: undefined;
  CameAlong: undefined;
  JoinGarden: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export type MemoriesTabProps<Name extends keyof MemoriesTabRoutes> = CompositeScreenProps<
  StackScreenProps<MemoriesTabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how the library types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends Routes {}
  }
}
