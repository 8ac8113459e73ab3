export const sync = {
  offline: 'Ngoại tuyến – thay đổi sẽ được đồng bộ',
  synced: 'Đã đồng bộ',
  syncing: 'Đang đồng bộ',
  failed: 'Chưa đồng bộ được',
  pending_one: '{{count}} chờ gửi',
  pending_other: '{{count}} chờ gửi',
  problems_one: '{{count}} thay đổi cần bạn xem lại',
  problems_other: '{{count}} thay đổi cần bạn xem lại',
  review: 'Xem',
};
