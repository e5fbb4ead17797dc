export default {
  notRefreshed: 'Chưa cập nhật được.',
  listIncomplete: 'Chưa tải được phần còn lại của danh sách.',
  seal: {
    title: 'Kiểm tra lần cuối',
    message: 'Đã niêm phong thì không thể sửa hay xóa.',
  },
  agency: {
    pending: {
      title: 'Đang chờ đơn vị vận hành',
      message:
        'Hãy gửi mã này cho đơn vị vận hành Gốc Tôm. Cơ quan được duyệt là bạn có thể bắt đầu kiểm tra.',
    },
    suspended: {
      title: 'Cơ quan đang bị đình chỉ',
      message:
        'Bạn chưa thể kiểm tra cho đến khi đơn vị vận hành Gốc Tôm khôi phục quyền. Hãy nêu mã này khi liên hệ.',
    },
    code: 'Mã cơ quan',
    share: 'Gửi mã',
    shareMessage: 'Đề nghị duyệt %{name} trên Gốc Tôm. Mã cơ quan: %{code}',
  },
  pending: {
    title: 'Cơ sở chờ duyệt',
    emptyTitle: 'Đã xét duyệt hết',
    empty: 'Không có cơ sở nào đang chờ duyệt.',
  },
  lots: {
    search: 'Mã lô, sản phẩm hoặc cơ sở',
    kind: 'Loại ghi chép',
    noMatch: 'Hãy thử mã, tên hoặc loại khác. Bạn có thể gõ không dấu.',
    empty: 'Ghi chép sẽ hiện ở đây ngay khi được niêm phong. Bản nháp chỉ cơ sở mới xem được.',
  },
  review: {
    position: 'Tọa độ chính xác',
    pendingHint: 'Hãy đối chiếu tên, mã, địa chỉ và vị trí với hồ sơ đăng ký trước khi duyệt.',
    oversight: 'Kiểm tra',
    records: 'Ghi chép đã niêm phong',
    history: 'Quyết định đã niêm phong',
  },
  decisions: {
    approve: {
      label: 'Duyệt',
      title: 'Duyệt cơ sở này?',
      message:
        '%{name} sẽ có thể niêm phong ghi chép và bàn giao. Khách hàng sẽ thấy cơ sở trong mục Tìm kiếm.',
      confirm: 'Duyệt và niêm phong',
      done: 'Đã duyệt cơ sở',
    },
    reinstate: {
      label: 'Khôi phục',
      title: 'Cho cơ sở hoạt động lại?',
      message:
        '%{name} sẽ có thể niêm phong ghi chép và bàn giao trở lại. Lần đình chỉ vẫn lưu trong lịch sử.',
      confirm: 'Khôi phục hoạt động',
      done: 'Cơ sở đã được hoạt động lại',
    },
    suspend: {
      label: 'Đình chỉ',
      title: 'Đình chỉ cơ sở này?',
      message:
        '%{name} sẽ không thể niêm phong, giao hay nhận hàng, và sẽ thấy lý do bạn ghi. Đình chỉ không kèm thu hồi hàng.',
      confirm: 'Đình chỉ cơ sở',
      done: 'Đã đình chỉ cơ sở',
    },
    note: {
      label: 'Ghi chú',
      title: 'Ghi chú về cơ sở',
      message:
        'Ghi chú được niêm phong vào lịch sử của %{name} và không thể sửa. Khách hàng không đọc được.',
      confirm: 'Niêm phong ghi chú',
      done: 'Đã niêm phong ghi chú',
    },
  },
  note: {
    title: 'Ghi chú kiểm tra',
    notice:
      'Ghi chú được niêm phong vào lịch sử của ghi chép này. Khách hàng không đọc được nội dung.',
    confirm: 'Niêm phong ghi chú',
    done: 'Đã niêm phong ghi chú',
  },
  certificate: {
    title: 'Thêm chứng nhận',
    notice:
      'Chứng nhận được công khai. Sản phẩm chỉ mang một tiêu chuẩn khi mọi hộ nuôi đều có chứng nhận đó vào ngày thu hoạch, nên hãy ghi tên tiêu chuẩn thống nhất. Muốn sửa, chấm dứt hoặc gia hạn, hãy ghi lại cùng tiêu chuẩn và số chứng nhận với toàn bộ thời gian hiệu lực.',
    confirm: 'Niêm phong chứng nhận',
    done: 'Đã niêm phong chứng nhận',
  },
};
