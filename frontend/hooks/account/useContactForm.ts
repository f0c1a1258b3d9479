import { supportRequestSchema } from '@hyrox/domain/model/api';
import { useState } from 'react';
import { sendSupportMessage } from '@/store/support';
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

const CONFIRMATIONS = {
  sent: 'Message sent. Thank you.',
  queued: 'Message queued. It will be sent when you are back online.',
};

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
      if (await attempt(async () => toast(CONFIRMATIONS[await sendSupportMessage(message)])))
        leave();
      else setSending(false);
    },
  };
}
