import {ReplySheet} from './ReplySheet';
import {ActionSheet} from '../../components/ActionSheet';
import {ReportSheet} from '../../components/safety/ReportSheet';
import {useSheet} from '../../hooks/useSheet';

/** Returns the props of ReviewSheets. */
export function useReviewSheets() {
  return {menuSheet: useSheet(), replySheet: useSheet()};
}

/** The sheets that a ReviewCard opens. They are outside the list, which recycles its cards. */
export function ReviewSheets({menuSheet, replySheet}) {
  const reportSheet = useSheet();
  const {reviewId, canReportReview, canReportReply} = menuSheet.subject ?? {};

  function buildReportAction(label, subjectType) {
    return {
      label,
      icon: 'flag-outline',
      onPress: () => reportSheet.openWith({subjectType, subjectId: reviewId}),
    };
  }

  return (
    <>
      <ActionSheet
        {...menuSheet.props}
        title="Review"
        actions={[
          canReportReview && buildReportAction('Report review', 'review'),
          canReportReply &&
            buildReportAction("Report the owner's reply", 'review_reply'),
        ]}
      />
      <ReportSheet {...reportSheet.props} {...reportSheet.subject} />
      {replySheet.subject && (
        <ReplySheet
          key={replySheet.subject.id}
          {...replySheet.props}
          review={replySheet.subject}
        />
      )}
    </>
  );
}
