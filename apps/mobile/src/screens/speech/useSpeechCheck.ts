import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { scoreRecitation, type RecitationScore } from '../../domain/speechScore';
import type { PermissionStatus } from '../../services';
import { useDependencies } from '../../store/hooks';
import { useOnBackground } from '../shared/useOnBackground';
import { RecitationSession, type Recitation } from './recitationSession';

export type NoticePhase = 'introduction' | 'denied' | 'silence' | 'interrupted';

type SpeechCheckState =
  | { phase: 'starting' }
  | { phase: 'listening' }
  | { phase: NoticePhase }
  | { phase: 'result'; result: RecitationScore; earnedPoints: number };

/** Stores the score, and resolves with the points that it earned. */
export type ScoreHandler = (score: number) => Promise<number>;

interface SpeechCheck {
  state: SpeechCheckState;
  /** Asks for the permission if that is needed, then listens. */
  startListening(): void;
  finishListening(): void;
}

const PHASE_BY_PERMISSION = {
  granted: 'listening',
  denied: 'denied',
  undetermined: 'introduction',
} as const;

/** Runs from mount to unmount. Only the score leaves it, and the transcript is never state. */
export function useSpeechCheck(verseTranslit: string, onScore?: ScoreHandler): SpeechCheck {
  const { speechRecognizer, audioPlayer } = useDependencies().services;
  const [state, setState] = useState<SpeechCheckState>({ phase: 'starting' });
  const sessionRef = useRef<RecitationSession>(undefined);
  const isListening = state.phase === 'listening';

  function applyPermission(request: Promise<PermissionStatus>): void {
    request.then(
      (permission) => setState({ phase: PHASE_BY_PERMISSION[permission] }),
      () => setState({ phase: 'interrupted' }),
    );
  }

  const checkPermission = useEffectEvent(() => applyPermission(speechRecognizer.getPermission()));
  useEffect(() => checkPermission(), []);

  const showResult = useEffectEvent(async ({ transcript, hasFailed }: Recitation) => {
    if (transcript === '') return setState({ phase: hasFailed ? 'interrupted' : 'silence' });
    const result = scoreRecitation(verseTranslit, transcript);
    const earnedPoints = (await onScore?.(result.score)) ?? 0;
    setState({ phase: 'result', result, earnedPoints });
  });

  useEffect(() => {
    if (!isListening) return;
    const session = new RecitationSession(speechRecognizer, (recitation) => showResult(recitation));
    sessionRef.current = session;
    audioPlayer.suspend().finally(() => session.start());
    return () => {
      session.cancel();
      audioPlayer.resume();
    };
  }, [isListening, speechRecognizer, audioPlayer]);

  useOnBackground(() => {
    if (!isListening) return;
    sessionRef.current?.cancel();
    setState({ phase: 'interrupted' });
  });

  return {
    state,
    startListening: () => applyPermission(speechRecognizer.requestPermission()),
    finishListening: () => sessionRef.current?.finish(),
  };
}
