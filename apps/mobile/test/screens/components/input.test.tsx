import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import {
  AnswerOption,
  ClassNumberPicker,
  CodeInput,
  getGradedOptionState,
} from '../../../src/components';

function ClassNumberForm() {
  const [classNumber, setClassNumber] = useState(1);
  return <ClassNumberPicker value={classNumber} onChange={setClassNumber} />;
}

function GradedQuestion() {
  const [answerIndex, setAnswerIndex] = useState();
  return ['Hide it', 'Admit it', 'Wait'].map((label, index) => (
    <AnswerOption
      key={label}
      index={index}
      label={label}
      state={getGradedOptionState(index, 1, answerIndex)}
      onPress={() => setAnswerIndex(index)}
    />
  ));
}

test('a pasted class code loses its spaces and becomes upper case', async () => {
  const onChange = jest.fn();
  render(<CodeInput value="" onChange={onChange} accessibilityLabel="Class code" />);

  await userEvent.paste(screen.getByLabelText('Class code'), ' k7p2qx ');

  expect(onChange).toHaveBeenCalledWith('K7P2QX');
});

test('the pressed class number becomes the only checked one', async () => {
  render(<ClassNumberForm />);

  await userEvent.press(screen.getByRole('radio', { name: 'Class 5' }));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Class 5');
});

test('a wrong answer names the wrong and the right option for screen readers', async () => {
  render(<GradedQuestion />);

  await userEvent.press(screen.getByRole('button', { name: 'Hide it' }));

  expect(screen.getByRole('button', { name: 'Hide it, wrong answer' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Admit it, right answer' })).toBeOnTheScreen();
});

test('an answered question takes no second answer', async () => {
  render(<GradedQuestion />);

  await userEvent.press(screen.getByRole('button', { name: 'Hide it' }));

  expect(screen.queryByRole('button', { disabled: false })).toBeNull();
});
