import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getErasureSignal } from '@/storage/erasure';

import { useServices } from '../ServicesProvider';
import { useAppStateChange } from '../useAppStateChange';
import type { Turn } from './turn';
import { TurnController, type TurnListeners } from './turnController';

/** Gives a screen its own turns, and ties their recording and requests to the screen's lifetime. */
export function useTurns(listeners: TurnListeners): { controller: TurnController; turns: Turn[] } {
  const services = useServices();
  const [controller] = useState(() => new TurnController(services));
  const turns = useStore(controller.store, (state) => state.turns);

  useEffect(() => controller.setListeners(listeners));

  useEffect(() => {
    const removeAllTurns = (): void => controller.removeAllTurns();
    const erasureSignal = getErasureSignal();
    erasureSignal.addEventListener('abort', removeAllTurns);
    return () => {
      erasureSignal.removeEventListener('abort', removeAllTurns);
      removeAllTurns();
    };
  }, [controller]);

  useFocusEffect(useCallback(() => () => controller.cancelRecording(), [controller]));

  useAppStateChange('active', async () => {
    const deniedTurn = turns.find(
      (turn) => turn.status === 'failed' && turn.failure === 'permissionDenied',
    );
    if (deniedTurn && (await services.recorder.hasPermission())) {
      controller.removeTurn(deniedTurn.id);
    }
  });

  return { controller, turns };
}
