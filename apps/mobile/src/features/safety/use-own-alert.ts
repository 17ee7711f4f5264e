import type { OwnAlert } from '@ronde/client';
import { createStore, useStore } from 'zustand';
import { useAccount } from '../../runtime';
import type { IconName, Tone } from '../../ui';

type Stage = OwnAlert['stage'] | 'ok';

const LOOKS: Record<Stage, { tone: Tone; icon: IconName }> = {
  unsent: { tone: 'danger', icon: 'cloud-off' },
  open: { tone: 'wait', icon: 'bell-ring' },
  acknowledged: { tone: 'good', icon: 'user-check' },
  resolved: { tone: 'good', icon: 'circle-check' },
  ok: { tone: 'wait', icon: 'cloud-upload' },
};

export interface ShownAlert {
  alert: OwnAlert;
  stage: Stage;
  tone: Tone;
  icon: IconName;
  offerCall: boolean;
  /** Folded into a banner. Any news of the alert unfolds it again. */
  folded: boolean;
  fold: () => void;
}

const foldedNews = createStore<string | null>(() => null);

export function unfoldAlert(): void {
  foldedNews.setState(null);
}

/** The latest alert that this phone has raised, while there is anything to say of it. */
export function useOwnAlert(): ShownAlert | null {
  const { alerts, offerCall } = useStore(useAccount().safety.alerts);
  const seen = useStore(foldedNews);
  const alert = alerts.at(-1);
  if (!alert) return null;
  const stage = alert.body.okAt ? 'ok' : alert.stage;
  const news = [alert.body.id, stage, offerCall].join();
  return {
    alert,
    stage,
    ...LOOKS[stage],
    offerCall,
    folded: stage === 'ok' || seen === news,
    fold: () => foldedNews.setState(news),
  };
}
