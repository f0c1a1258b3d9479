import { supportRequestSchema } from '@hyrox/domain/model/api';
import { useState } from 'react';
import { ApiError } from '@/services/api/apiError';
import { queueSupportMessage, sendQueuedMessage } from '@/store/support';
import { attempt, toast } from '@/utils/feedback';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';

interface Message {
  subject: string;
  body: string;
}

interface ContactForm {
  message: Message;
  set: (fields: Partial<Message>) => void;
  errors: Partial<Message>;
  sending: boolean;
  send: () => Promise<void>;
}

function delayText(error: unknown): string {
  return error instanceof ApiError && error.kind === 'offline'
    ? 'Message queued. It will be sent when you are back online.'
    : 'Message queued. The server is not taking it just now, so the app will keep trying.';
}

function problemsOf(message: Message): Partial<Message> {
  const issues = supportRequestSchema.omit({ id: true }).safeParse(message).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

export function useContactForm(): ContactForm {
  const [message, setMessage] = useState({ subject: '', body: '' });
  const [tried, setTried] = useState(false);
  const [sending, setSending] = useState(false);
  const leave = useLeaveGuard(message.subject !== '' || message.body !== '');
  return {
    message,
    set: (fields) => setMessage((before) => ({ ...before, ...fields })),
    errors: tried ? problemsOf(message) : {},
    sending,
    send: async () => {
      setTried(true);
      if (Object.keys(problemsOf(message)).length > 0) return;
      setSending(true);
      const saved = await attempt(async () => {
        const queued = await queueSupportMessage(message);
        // It can no longer be discarded, so the form closes without waiting for the server.
        leave();
        toast('Sending your message…');
        void sendQueuedMessage(queued).then(
          () => toast('Message sent. Thank you.'),
          (error: unknown) => toast(delayText(error)),
        );
      });
      setSending(saved);
    },
  };
}
