import { SameJournal } from '../contexts/JournalContext';
import { CareEditorScreen } from '../screens/baby/CareEditorScreen';
import { CareLogScreen } from '../screens/baby/CareLogScreen';
import { GrowthEditorScreen } from '../screens/baby/GrowthEditorScreen';
import { GrowthLogScreen } from '../screens/baby/GrowthLogScreen';
import { BirthStoryEditorScreen } from '../screens/birth/BirthStoryEditorScreen';
import { BirthStoryScreen } from '../screens/birth/BirthStoryScreen';
import { BookScreen } from '../screens/book/BookScreen';
import { BookChapterScreen } from '../screens/book/choices/BookChapterScreen';
import { BookCoverPhotoScreen } from '../screens/book/choices/BookCoverPhotoScreen';
import { BookLeftOutScreen } from '../screens/book/choices/BookLeftOutScreen';
import { BookWordsScreen } from '../screens/book/choices/BookWordsScreen';
import { BookOrdersScreen } from '../screens/book/ordering/BookOrdersScreen';
import { CheckoutScreen } from '../screens/book/ordering/CheckoutScreen';
import { ListeningCodesScreen } from '../screens/book/ordering/ListeningCodesScreen';
import { BookCropScreen } from '../screens/book/page/BookCropScreen';
import { BookPageScreen } from '../screens/book/page/BookPageScreen';
import { BookSpreadsScreen } from '../screens/book/preview/BookSpreadsScreen';
import { BookZoomScreen } from '../screens/book/preview/BookZoomScreen';
import { CatchUpScreen } from '../screens/catchUp/CatchUpScreen';
import { AddChildScreen } from '../screens/children/AddChildScreen';
import { CycleScreen } from '../screens/cycle/CycleScreen';
import { MemoryEditorScreen } from '../screens/editor/MemoryEditorScreen';
import { CameAlongScreen } from '../screens/family/CameAlongScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { ChapterEditorScreen } from '../screens/memories/ChapterEditorScreen';
import { ChapterScreen } from '../screens/memories/ChapterScreen';
import { LinesEditorScreen } from '../screens/memories/LinesEditorScreen';
import { MemoryScreen } from '../screens/memories/MemoryScreen';
import { PhotosScreen } from '../screens/memories/PhotosScreen';
import { RecentlyDeletedScreen } from '../screens/memories/RecentlyDeletedScreen';
import { ContractionTimerScreen } from '../screens/pregnancy/ContractionTimerScreen';
import { KickCounterScreen } from '../screens/pregnancy/KickCounterScreen';
import { PregnancyWeekScreen } from '../screens/pregnancy/PregnancyWeekScreen';
import { WeightScreen } from '../screens/pregnancy/WeightScreen';
import { ChangeNameScreen } from '../screens/settings/ChangeNameScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ShareChapterScreen } from '../screens/share/ShareChapterScreen';
import { ShareMemoryScreen } from '../screens/share/ShareMemoryScreen';
import { BigMomentScreen } from '../screens/stages/BigMomentScreen';
import { NameAndDatesScreen } from '../screens/stages/NameAndDatesScreen';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** What a member of a family can open. */
export const gardenScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />

    <Stack.Group screenLayout={({ children }) => <SameJournal>{children}</SameJournal>}>
      {/* Writing */}
      <Stack.Screen name="MemoryEditor" component={MemoryEditorScreen} />
      <Stack.Screen name="CatchUp" component={CatchUpScreen} />

      {/* Reading */}
      <Stack.Screen name="Memory" component={MemoryScreen} />
      <Stack.Screen name="LinesEditor" component={LinesEditorScreen} />
      <Stack.Screen
        name="Photos"
        component={PhotosScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="Chapter" component={ChapterScreen} />
      <Stack.Screen name="ChapterEditor" component={ChapterEditorScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="ShareMemory" component={ShareMemoryScreen} />
      <Stack.Screen name="ShareChapter" component={ShareChapterScreen} />

      {/* The book */}
      <Stack.Screen name="Book" component={BookScreen} />
      <Stack.Screen name="BookSpreads" component={BookSpreadsScreen} />
      <Stack.Screen name="BookPage" component={BookPageScreen} />
      <Stack.Screen
        name="BookZoom"
        component={BookZoomScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="BookLeftOut" component={BookLeftOutScreen} />
      <Stack.Screen name="BookChapter" component={BookChapterScreen} />
      <Stack.Screen name="BookCoverPhoto" component={BookCoverPhotoScreen} />
      <Stack.Screen name="BookWords" component={BookWordsScreen} />
      <Stack.Screen name="BookOrders" component={BookOrdersScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="ListeningCodes" component={ListeningCodesScreen} />
      <Stack.Screen name="BookCrop" component={BookCropScreen} />

      {/* Cycle and pregnancy */}
      <Stack.Screen name="Cycle" component={CycleScreen} />
      <Stack.Screen name="Weight" component={WeightScreen} />
      <Stack.Screen name="PregnancyWeek" component={PregnancyWeekScreen} />
      <Stack.Screen name="KickCounter" component={KickCounterScreen} />
      <Stack.Screen name="ContractionTimer" component={ContractionTimerScreen} />
      <Stack.Screen name="BirthStory" component={BirthStoryScreen} />
      <Stack.Screen name="BirthStoryEditor" component={BirthStoryEditorScreen} />

      {/* Children */}
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="NameAndDates" component={NameAndDatesScreen} />
      <Stack.Screen name="BigMoment" component={BigMomentScreen} options={{ animation: 'fade' }} />

      {/* Baby logs */}
      <Stack.Screen name="CareLog" component={CareLogScreen} />
      <Stack.Screen name="CareEditor" component={CareEditorScreen} />
      <Stack.Screen name="GrowthLog" component={GrowthLogScreen} />
      <Stack.Screen name="GrowthEditor" component={GrowthEditorScreen} />
    </Stack.Group>

    {/* Settings */}
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="ChangeName" component={ChangeNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />

    {/* Family */}
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen name="CameAlong" component={CameAlongScreen} />
  </>
);
