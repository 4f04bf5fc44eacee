import {z} from '@hono/zod-openapi';

const depositTotalsSchema = z.array(
  z
    .object({currency: z.string(), amountCents: z.int()})
    .openapi('DepositTotal'),
);

const cancellationShape = {
  appointmentCount: z
    .int()
    .describe('Upcoming appointments that are cancelled'),
  refundedDeposits: depositTotalsSchema,
};

export const deletionPreviewSchema = z
  .object({
    asClient: z.object({
      ...cancellationShape,
      keptDeposits: depositTotalsSchema,
      keptDepositCount: z.int(),
    }),
    asTeamMember: z
      .object({
        businessName: z.string(),
        appointmentCount: z
          .int()
          .describe('Upcoming appointments that stay for reassignment'),
      })
      .nullable(),
    asOwner: z
      .object({
        ...cancellationShape,
        businessName: z.string(),
        teamMemberCount: z.int(),
        guestAppointmentCount: z
          .int()
          .describe(
            'The part of appointmentCount whose guests are not notified',
          ),
      })
      .nullable(),
  })
  .openapi('DeletionPreview');

export const deletionQuerySchema = z.object({
  expectedKeptDepositCount: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe(
      "The preview's keptDepositCount. If more would be kept, the result is 409 refund_changed",
    ),
});
