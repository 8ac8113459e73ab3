export const materials = {
  title: 'Tổng hợp vật tư',
  order: 'Đặt hàng vật tư',
  empty: {
    title: 'Chưa có vật tư',
    message: 'Thêm cửa để biết cần mua bao nhiêu cây, kính và phụ kiện.',
  },
  summary: {
    purchaseCost: 'Tiền mua nguyên cây, theo giá hôm nay',
    missingPrice: 'Còn thiếu giá',
    weight: 'khối lượng cây',
    glass: 'kính',
  },
  sections: {
    glass: 'Kính',
    accessories: 'Phụ kiện',
  },
  barCount_one: '{{amount}} cây',
  barCount_other: '{{amount}} cây',
  cutBarCount: 'đã cắt {{count}}',
  oversize_one: '{{profile}}: {{count}} đoạn dài hơn cây, chưa tính vào số cây cần mua',
  oversize_other: '{{profile}}: {{count}} đoạn dài hơn cây, chưa tính vào số cây cần mua',
  noGlassType: 'Chưa chọn loại kính',
  paneCount_one: '{{amount}} tấm',
  paneCount_other: '{{amount}} tấm',
};
