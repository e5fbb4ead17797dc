export default {
  signIn: 'Đăng nhập',
  welcome: {
    tagline: 'Biết rõ nguồn gốc con tôm,\ntừ trại giống đến bao bì.',
    trace: 'Truy xuất sản phẩm',
    noAccountNeeded: 'Truy xuất không cần tài khoản',
  },
  email: {
    title: 'Email của bạn là gì?',
    message: 'Chúng tôi sẽ gửi mã gồm 8 chữ số. Bạn không cần nhớ mật khẩu.',
    label: 'Email',
    placeholder: 'ten@example.com',
    hint: 'Lần đầu sử dụng? Tài khoản sẽ được tạo ngay.',
    invalid: 'Hãy nhập email dạng ten@example.com',
    submit: 'Gửi mã',
  },
  code: {
    title: 'Kiểm tra hộp thư',
    message: 'Nhập mã 8 chữ số đã gửi đến %{email}. Mã có hiệu lực trong 10 phút.',
    label: 'Mã đăng nhập',
    resendCountdown: {
      other: 'Chưa thấy email? Hãy xem mục thư rác, hoặc lấy mã mới sau %{count} giây.',
    },
    resend: 'Gửi mã mới',
    resent: 'Đã gửi mã mới',
  },
  expired: {
    title: 'Đăng nhập lại',
    lead: 'Phiên đăng nhập đã hết hạn.',
    message: 'Nội dung bạn đã nhập vẫn còn nguyên. Hãy đăng nhập để làm tiếp.',
    notice: 'Phiên đăng nhập đã hết hạn. Dữ liệu chỉ được gửi sau khi bạn đăng nhập.',
  },
  onboarding: {
    title: 'Bạn làm việc ở đâu?',
    message: 'Tham gia cùng đồng nghiệp, hoặc đăng ký cơ sở của bạn.',
    joinTitle: 'Tôi có mã mời',
    joinDescription: 'Dành cho nhân viên',
    registerTitle: 'Đăng ký cơ sở mới',
    roleDescriptions: {
      hatchery: 'Sản xuất tôm giống',
      farm: 'Nuôi và thu hoạch tôm',
      transport: 'Gom và vận chuyển tôm',
      plant: 'Chế biến và đóng gói tôm',
      agency: 'Kiểm tra và duyệt cơ sở',
    },
  },
  registration: {
    submit: 'Gửi đăng ký',
    business: {
      title: 'Đăng ký cơ sở',
      approvalNotice:
        'Cơ quan quản lý sẽ xét duyệt cơ sở mới. Trong lúc chờ, bạn vẫn lưu được bản nháp.',
    },
    agency: {
      title: 'Đăng ký cơ quan',
      approvalNotice:
        'Đơn vị vận hành hệ thống sẽ xác nhận cơ quan trước khi cấp quyền kiểm tra. Nếu cơ quan đã đăng ký, hãy xin mã mời từ đồng nghiệp.',
    },
  },
  facility: {
    name: 'Tên cơ sở',
    nameHint: 'Khách hàng sẽ thấy tên này',
    agencyName: 'Tên cơ quan',
    code: 'Mã cơ sở',
    codeHint: '%{min}–%{max} chữ cái hoặc chữ số, ví dụ RACHGOC01. Sau này không đổi được.',
    codeInvalid: 'Mã gồm %{min}–%{max} chữ cái hoặc chữ số',
    districtRequired: 'Hãy chọn huyện',
    address: 'Địa chỉ',
    addressPlaceholder: 'VD: ấp 3, xã Tân Ân',
    position: 'Vị trí trên bản đồ *',
    farmPrivacy:
      'Khách hàng chỉ thấy vị trí gần đúng (khoảng 1\u00a0km) và không thấy địa chỉ của bạn.',
    businessPrivacy: 'Khách hàng xem được vị trí và địa chỉ này.',
  },
  join: {
    title: 'Tham gia cơ sở',
    heading: 'Nhập mã mời',
    message: 'Hãy hỏi người phụ trách để lấy mã gồm 8 ký tự. Mỗi mã chỉ dùng được một lần.',
    label: 'Mã mời',
    submit: 'Tham gia',
  },
};
