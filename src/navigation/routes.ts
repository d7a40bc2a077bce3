import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BookSelection } from '@/domain/books';
import type { IsoDate } from '@/domain/koreanTime';

export type TabParamList = {
  Map: undefined;
  /** A wide screen opens the course that has just been saved in its right pane. */
  Courses: { savedCourseId: string } | undefined;
  Books: undefined;
  Assistant: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `date` preselects a day of the date strip. */
  LibraryDetail: { libraryId: string; date?: IsoDate };
  CourseEditor: { courseId: string };
  SharedCourse: { shareId: string };
  BookDetail: BookSelection;
  SettingsPage: { page: 'contact' | 'credits' };
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
