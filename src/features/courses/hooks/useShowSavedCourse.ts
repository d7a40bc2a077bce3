import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the current screen for the list of courses. */
export function useShowSavedCourse(): (savedCourseId: string) => void {
  const navigation = useNavigation();
  return (savedCourseId) => {
    const routesBelow = navigation.getState()?.routes.slice(0, -1) ?? [];
    // Popping an editor below would drop its unsaved changes without asking.
    if (routesBelow.some((route) => route.name === 'CourseEditor')) {
      navigation.goBack();
    } else {
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Courses', params: { savedCourseId } }),
      );
    }
  };
}
