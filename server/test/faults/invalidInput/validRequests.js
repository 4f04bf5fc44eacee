import {BOOKING_DATE, buildInstant} from '../../support/bookings.js';

const AREA = {lat: 40.72, lng: -73.958};
const DATES = {startDate: BOOKING_DATE, endDate: BOOKING_DATE};
const HOURS = {1: [{start: '09:00', end: '17:00'}]};
const SLOT = {start: buildInstant('14:00'), staffUserId: '@owner.id'};
const SLOT_QUERY = {...DATES, staffUserId: '@owner.id'};
const BOOKING = {...SLOT, id: '@unused.id', serviceId: '@service.id'};
const SERVICE = {
  name: 'Trim',
  durationMin: 30,
  priceCents: 3000,
  staffUserIds: ['@owner.id'],
};
const BUSINESS = {
  ...AREA,
  name: 'Studio Birch',
  categories: ['hair'],
  address: '84 Berry St, Brooklyn, NY 11249',
  phone: '+17185550142',
  timezone: 'America/New_York',
  currency: 'USD',
  hours: HOURS,
};

const AS_OWNER = {token: '@owner.token'};
const ON_APPOINTMENT = {path: {id: '@appointment.id'}};
const ON_BLOCK = {...AS_OWNER, path: {id: '@block.id'}};
const ON_BUSINESS = {...AS_OWNER, path: {id: '@service.businessId'}};
const ON_INVITE = {
  token: '@invitee.token',
  path: {id: '@invitee.teamMemberId'},
};
const ON_MEMBER = {...AS_OWNER, path: {id: '@teamMember.teamMemberId'}};
const ON_PAST_APPOINTMENT = {...AS_OWNER, path: {id: '@pastAppointment.id'}};
const ON_POST = {path: {id: '@post.id'}};
const ON_THREAD = {path: {id: '@message.threadId'}};
const ON_USER = {path: {id: '@owner.id'}};

/** Operations that also succeed with another user's id or key in their path. */
export const SHARED_RECORD_REQUESTS = {
  checkHandleAvailability: {path: {handle: '@owner.handle'}},
  getUser: {...AS_OWNER, path: {id: '@client.id'}},
  getPublicMedia: {path: {key: '@postPhoto.key', fileName: 'full.jpg'}},
  getBusiness: {...ON_BUSINESS, query: AREA},
  listSlots: {path: {id: '@service.id'}, query: SLOT_QUERY},
  listReviews: ON_BUSINESS,
  getPost: ON_POST,
  likePost: ON_POST,
  unlikePost: ON_POST,
  removeOwnTag: ON_POST,
  listUserPosts: ON_USER,
  listTaggedPosts: ON_USER,
  listBusinessPosts: ON_BUSINESS,
  listComments: ON_POST,
  createComment: {
    ...ON_POST,
    body: {id: '@unused.id', body: 'Nice', replyToCommentId: '@comment.id'},
  },
  followUser: ON_USER,
  unfollowUser: ON_USER,
  listFollowers: ON_USER,
  listFollowing: ON_USER,
  getPostPage: ON_POST,
  getBusinessPage: ON_BUSINESS,
  blockUser: {path: {userId: '@owner.id'}},
  unblockUser: {path: {userId: '@owner.id'}},
};

/**
 * A request that succeeds, by operationId, in the notation of resolveReferences.
 * An operation that a client can call without input needs no entry.
 */
export const VALID_REQUESTS = {
  ...SHARED_RECORD_REQUESTS,
  requestSignInCode: {body: {identifier: '@unused.email'}},
  verifySignInCode: {
    body: {identifier: '@signIn.identifier', code: '@signIn.code'},
  },
  createProfile: {
    token: '@account.token',
    body: {role: 'client', handle: '@unused.handle', displayName: 'Kim'},
  },
  updateProfile: {
    ...AS_OWNER,
    body: {avatarKey: '@profilePhoto.key', phone: '+12125550100'},
  },
  uploadMedia: {query: {purpose: 'post'}},
  getPrivateMedia: {
    path: {key: '@messagePhoto.key', fileName: 'full.jpg'},
    query: {
      expires: '@messagePhoto.expires',
      signature: '@messagePhoto.signature',
    },
  },
  searchLocalities: {query: {q: 'Brooklyn'}},
  geocodeAddress: {query: {address: BUSINESS.address}},
  findNearestLocality: {query: AREA},
  listBusinesses: {query: {...AREA, q: '@service.name'}},
  listSearchSuggestions: {query: {...AREA, q: '@service.name'}},
  searchUsers: {query: {q: '@client.handle'}},
  listNearbyTrendingPosts: {query: AREA},
  createBusiness: {token: '@pro.token', body: BUSINESS},
  updateBusiness: {
    ...ON_BUSINESS,
    body: {...BUSINESS, coverKey: '@profilePhoto.key'},
  },
  createService: {...ON_BUSINESS, body: SERVICE},
  updateService: {...AS_OWNER, path: {id: '@service.id'}, body: SERVICE},
  inviteTeamMember: {
    ...ON_BUSINESS,
    body: {handle: '@pro.handle', serviceIds: ['@service.id']},
  },
  listTeamMembers: ON_BUSINESS,
  getTeamMember: ON_MEMBER,
  updateTeamMember: {
    ...ON_MEMBER,
    body: {serviceIds: ['@service.id'], hours: HOURS},
  },
  removeTeamMember: ON_MEMBER,
  acceptTeamInvite: ON_INVITE,
  declineTeamInvite: ON_INVITE,
  leaveTeam: {...ON_MEMBER, token: '@teamMember.token'},
  createBooking: {body: {...BOOKING, postId: '@post.id'}},
  createManualBooking: {...AS_OWNER, body: {...BOOKING, guestName: 'Sam'}},
  getAppointment: ON_APPOINTMENT,
  cancelAppointment: {...ON_APPOINTMENT, body: {}},
  listRescheduleSlots: {...ON_APPOINTMENT, query: SLOT_QUERY},
  rescheduleAppointment: {...AS_OWNER, ...ON_APPOINTMENT, body: SLOT},
  completeAppointment: ON_PAST_APPOINTMENT,
  markNoShow: ON_PAST_APPOINTMENT,
  refundDeposit: ON_PAST_APPOINTMENT,
  getCalendar: {...ON_BUSINESS, query: DATES},
  listUnassignedAppointments: ON_BUSINESS,
  createBlock: {...AS_OWNER, body: {...SLOT, end: buildInstant('15:00')}},
  getBlock: ON_BLOCK,
  updateBlock: {...ON_BLOCK, body: {note: 'Lunch'}},
  deleteBlock: ON_BLOCK,
  createOnboardingLink: ON_BUSINESS,
  refreshPayoutStatus: ON_BUSINESS,
  getOnboardingPage: {path: {outcome: 'returned'}},
  receiveStripeWebhook: {body: {type: 'charge.updated'}},
  createReview: {path: {id: '@pastAppointment.id'}, body: {rating: 5}},
  replyToReview: {...AS_OWNER, path: {id: '@review.id'}, body: {body: 'Hi'}},
  markNotificationsRead: {body: {until: '@notification.createdAt'}},
  acknowledgePushes: {body: {notificationIds: ['@notification.id']}},
  updateNotificationSettings: {body: {social: false}},
  registerPushToken: {body: {token: '@unused.id'}},
  createPost: {
    ...AS_OWNER,
    body: {
      id: '@unused.id',
      mediaKeys: ['@postPhoto.key'],
      taggedHandles: ['@client.handle'],
      serviceId: '@service.id',
    },
  },
  updatePost: {...AS_OWNER, ...ON_POST, body: {caption: 'Bob'}},
  deletePost: {...AS_OWNER, ...ON_POST},
  deleteComment: {path: {id: '@comment.id'}},
  openThread: {body: {userId: '@owner.id'}},
  getThread: ON_THREAD,
  listMessages: ON_THREAD,
  createReport: {
    ...AS_OWNER,
    body: {subjectType: 'message', subjectId: '@message.id', reason: 'spam'},
  },
};
