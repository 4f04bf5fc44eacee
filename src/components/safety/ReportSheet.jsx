import {useState} from 'react';
import {useForm} from 'react-hook-form';

import LIMITS from '../../api/limits.json';
import {useCreateReportMutation} from '../../queries/reports';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {ConsequenceList} from '../ConsequenceList';
import {CountedTextField} from '../form/CountedTextField';
import {SubmitButton} from '../form/SubmitButton';
import {useFormSubmit} from '../form/useFormSubmit';
import {ListRow} from '../ListRow';
import {Notice} from '../Notice';

const SUBJECT_LABELS = {
  post: 'post',
  comment: 'comment',
  message: 'message',
  review: 'review',
  review_reply: 'reply',
  user: 'account',
};

const REASONS = {
  spam: {title: 'Spam or a scam', subtitle: 'Misleading, fake or repeated'},
  harassment: {
    title: 'Harassment or hate',
    subtitle: 'Threats, bullying or slurs',
  },
  inappropriate: {
    title: 'Inappropriate content',
    subtitle: 'Sexual, violent or illegal',
  },
  impersonation: {
    title: 'Impersonation',
    subtitle: "Uses someone else's name or work",
  },
  other: {title: 'Something else'},
};

const REPORT_CONSEQUENCES = [
  {
    icon: 'shield-checkmark-outline',
    text: "We'll review your report and remove anything that breaks our terms.",
  },
  {
    icon: 'eye-off-outline',
    text: "They won't be told who reported them.",
  },
];

/** One sheet in three steps: reason, details and result. */
function ReportSteps({subjectType, subjectId, ...sheetProps}) {
  const reportMutation = useCreateReportMutation();
  const [reason, setReason] = useState(null);
  const form = useForm({defaultValues: {details: ''}});
  const submit = useFormSubmit(form, ({details}) =>
    reportMutation.mutateAsync({subjectType, subjectId, reason, details}),
  );
  const title = `Report this ${SUBJECT_LABELS[subjectType]}`;

  if (reportMutation.isSuccess) {
    return (
      <BottomSheet
        {...sheetProps}
        title="Thanks for telling us"
        footer={<Button label="Done" onPress={sheetProps.onClose} />}>
        <ConsequenceList consequences={REPORT_CONSEQUENCES} />
      </BottomSheet>
    );
  }
  if (!reason) {
    return (
      <BottomSheet {...sheetProps} isFullWidth title={title}>
        {Object.entries(REASONS).map(([value, rowProps]) => (
          <ListRow key={value} onPress={() => setReason(value)} {...rowProps} />
        ))}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      footer={<SubmitButton label="Send report" {...submit} />}>
      <Notice
        icon="flag-outline"
        title={REASONS[reason].title}
        actionLabel="Change"
        onActionPress={() => setReason(null)}
      />
      <CountedTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        placeholder="What should we know?"
        maxLength={LIMITS.maxNoteLength}
      />
    </BottomSheet>
  );
}

/** Keeps its input until the subject changes, so that a dismissal loses no text. */
export function ReportSheet(props) {
  return (
    <ReportSteps key={`${props.subjectType}:${props.subjectId}`} {...props} />
  );
}
