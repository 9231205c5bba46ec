import { fireEvent, screen } from '@testing-library/react-native';
import { press } from './userActions';

/** Opens a form's detail through the Library tab. `formName` may be a variant's name. */
export async function openExerciseDetail(formName: string) {
  await press('Library', 'tab');
  fireEvent.changeText(screen.getByLabelText('Search exercises'), formName);
  await press(new RegExp(`^${formName},`));
}
