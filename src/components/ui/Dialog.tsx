import { useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import type { Notice } from '@/storage';
import { Button } from '../common/Button';
import { ToggleRow } from '../common/Row';
import { Text } from '../common/Text';
import { ScrollBody } from '../layout/ScrollBody';
import { Overlay } from './Overlay';

interface Question extends Notice {
  /** Names what will happen: "Delete photo". */
  yes: string;
  /** Null when there is nothing to refuse. */
  no?: string | null;
  danger?: boolean;
  /** For the gravest losses: a box to tick before `yes` can be pressed. */
  acknowledge?: string;
}

interface Asked extends Question {
  key: number;
  answer: (yes: boolean) => void;
}

const useQuestions = create<Asked[]>(() => []);
let askedSoFar = 0;

/** Asks in the app's own dialog. Questions wait their turn. Aborting withdraws one, as a no. */
export const ask = (question: Question, signal?: AbortSignal): Promise<boolean> =>
  new Promise(resolve => {
    const key = askedSoFar++;
    const answer = (yes: boolean) => {
      useQuestions.setState(waiting => waiting.filter(asked => asked.key !== key), true);
      resolve(yes);
    };
    signal?.addEventListener('abort', () => answer(false));
    useQuestions.setState(waiting => [...waiting, { ...question, key, answer }], true);
  });

export const inform = (notice: Notice): void => void ask({ ...notice, yes: 'OK', no: null });

const Dialog = ({ asked }: { asked: Asked }) => {
  const { title, message, yes, no = 'Cancel', danger, acknowledge, answer } = asked;
  const [ticked, setTicked] = useState(false);
  return (
    <Overlay role="alertdialog" label={title} place="center" onDismiss={() => answer(false)}>
      <ScrollBody className="shrink grow-0" contentContainerClassName="gap-3 p-4 pt-5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
        {!!acknowledge && <ToggleRow title={acknowledge} checked={ticked} onChange={setTicked} />}
      </ScrollBody>
      <View className="gap-2 px-4">
        <Button
          title={yes}
          variant={danger ? 'danger' : 'primary'}
          disabled={!!acknowledge && !ticked}
          onPress={() => answer(true)}
        />
        {no !== null && <Button title={no} variant="quiet" onPress={() => answer(false)} />}
      </View>
    </Overlay>
  );
};

export const DialogHost = () => {
  const asked = useQuestions(waiting => waiting[0]);
  return asked && <Dialog key={asked.key} asked={asked} />;
};
