export const POST_MESSAGES = {
  service_not_linkable:
    "That service can't be linked any more. Choose another, or remove it.",
  video_with_other_media: 'A post can have photos or one video, but not both.',
  poster_without_video: "The video didn't upload properly. Add it again.",
  cannot_follow_self: "You can't follow yourself.",
  user_blocked: "You can't follow or message this person.",
};
