import type {
  PushEvent,
  PushGateway,
  PushMessage,
} from '@/core/adapters/notifications/PushGateway';
import { queryClient } from '@/core/api/queryClient';
import { spotsQuery } from '@/features/spots/queries';

/** Emits test messages. On a phone, `delegate` keeps real permissions and alerts working. */
export class FakePushGateway implements PushGateway {
  private readonly listeners = new Set<(event: PushEvent) => void>();

  constructor(private readonly delegate?: PushGateway) {}

  async register(channelName: string): Promise<'granted' | 'denied'> {
    return this.delegate?.register(channelName) ?? 'granted';
  }

  onMessage(listener: (event: PushEvent) => void): () => void {
    this.listeners.add(listener);
    const unsubscribeFromDelegate = this.delegate?.onMessage(listener);
    return () => {
      this.listeners.delete(listener);
      unsubscribeFromDelegate?.();
    };
  }

  emitMessage(message: PushMessage): void {
    this.listeners.forEach((listener) => listener({ type: 'received', message }));
  }

  async emitTestMessage(): Promise<void> {
    const [spot] = await queryClient.ensureQueryData(spotsQuery);
    if (!spot) {
      throw new Error('A test message needs at least one active spot');
    }
    this.emitMessage({ spotId: spot.id, title: 'Test message', body: `Tap to open ${spot.name}.` });
  }
}
