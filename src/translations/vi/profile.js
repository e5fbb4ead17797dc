export default {
  language: 'Ngôn ngữ',
  appSection: 'Ứng dụng',
  accountSection: 'Quản lý tài khoản',
  unsentWork: { other: 'Còn %{count} mục chưa gửi.' },
  name: {
    missing: 'Chưa đặt tên',
    edit: 'Sửa tên',
    label: 'Họ và tên',
    hint: 'Khách hàng không thấy tên của bạn',
  },
  facility: {
    status: 'Trạng thái',
    code: 'Mã',
    membership: 'Vai trò của bạn',
  },
  edit: {
    title: 'Sửa thông tin',
    sealedNotice:
      'Thông tin công khai đã được niêm phong khi duyệt. Mỗi thay đổi sẽ được niêm phong thành bản đính chính, kèm lý do.',
    reason: 'Lý do thay đổi',
    reasonRequired: 'Hãy ghi lý do đổi thông tin công khai',
    saved: 'Đã lưu thay đổi',
  },
  staff: {
    title: 'Nhân viên',
    description: 'Mời hoặc gỡ nhân viên',
    owner: 'Người phụ trách',
    member: 'Nhân viên',
    joinedOn: 'Tham gia ngày %{date}',
    emptyTitle: 'Chưa có nhân viên',
    emptyMessage: 'Mời đồng nghiệp cùng làm việc trên điện thoại của họ.',
    remove: 'Gỡ %{name}',
    removeTitle: 'Gỡ nhân viên này?',
    removeMessage:
      '%{name} sẽ mất quyền truy cập ngay. Các ghi chép họ đã niêm phong vẫn giữ nguyên.',
    removeConfirm: 'Gỡ nhân viên',
  },
  invite: {
    create: 'Mời nhân viên',
    title: 'Mã mời',
    listTitle: 'Mã mời chưa dùng',
    validUntil: 'Hạn dùng %{date}',
    instructions:
      'Nhân viên đăng nhập bằng email riêng, chọn “Tôi có mã mời” rồi nhập mã này. Mỗi mã dành cho một người.',
    share: 'Gửi mã mời',
    revoke: 'Hủy mã này',
    invitation:
      'Mời bạn tham gia %{facility} trên Gốc Tôm trước %{date}. Hãy đăng nhập, chọn “Tôi có mã mời” rồi nhập: %{code}',
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất?',
    message: 'Bạn sẽ cần mã mới qua email để đăng nhập lại.',
    unsentWarning:
      'Các mục này được giữ trên điện thoại cho đến khi bạn đăng nhập lại bằng đúng email này.',
    confirm: 'Đăng xuất ngay',
  },
  leave: {
    action: 'Rời cơ sở',
    title: 'Rời cơ sở này?',
    message: 'Bạn sẽ không xem được ghi chép của cơ sở, và cần mã mời mới để quay lại.',
    unsentWarning: 'Sau khi rời cơ sở, bạn không gửi được các mục này nữa.',
    confirm: 'Rời ngay',
  },
  deletion: {
    action: 'Xóa tài khoản',
    title: 'Xóa tài khoản của bạn?',
    message:
      'Email và tên của bạn sẽ bị xóa vĩnh viễn. Ghi chép đã niêm phong vẫn nằm trong sổ cái và không chứa hai thông tin này.',
    unsentWarning: 'Các mục này cũng sẽ bị xóa khỏi điện thoại.',
    ownerNotice:
      'Nhân viên lâu năm nhất sẽ trở thành người phụ trách. Nếu không có nhân viên, sẽ không còn ai quản lý được cơ sở này.',
    confirm: 'Xóa vĩnh viễn',
  },
  about: {
    title: 'Giới thiệu Gốc Tôm',
    version: 'Phiên bản %{version}',
    description: 'Truy xuất nguồn gốc tôm sinh thái Cà Mau, từ trại giống đến bao bì.',
    ledgerTitle: 'Sửa là phát hiện được.',
    ledgerMessage:
      '“Đã xác minh” nghĩa là ghi chép không đổi từ khi niêm phong. Đây không phải chứng nhận an toàn thực phẩm hay hữu cơ.',
    privacyTitle: 'Quyền riêng tư.',
    privacyMessage:
      'Khách hàng không thấy tên và email của bạn. Vị trí chỉ được lưu cho cơ sở và vuông tôm, không lưu cho cá nhân.',
    licenses: 'Giấy phép nguồn mở',
    creditsTitle: 'Nguồn và giấy phép',
    credits: {
      coastline: 'Đường bờ biển gần đúng. Thuộc phạm vi công cộng.',
      towns: 'Tên và vị trí thị trấn, chọn từ geonames.org. Giấy phép CC BY 4.0.',
      districts: 'Danh sách tỉnh, huyện năm 2019. Giấy phép MIT.',
      font: 'Phông chữ của nhóm tác giả Be Vietnam Pro. Giấy phép SIL Open Font 1.1.',
      icons: 'Biểu tượng của cộng đồng Lucide. Giấy phép ISC.',
    },
  },
};
