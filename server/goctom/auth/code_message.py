"""The sign-in email, in Vietnamese and English."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from jinja2 import Environment, PackageLoader, select_autoescape

from goctom.auth.sign_in import CODE_LIFETIME
from goctom.models.account import Locale

_MINUTES = CODE_LIFETIME // timedelta(minutes=1)
_VIETNAMESE = {
    "language": Locale.VI,
    "heading": "Mã đăng nhập Gốc Tôm của bạn",
    "instruction": f"Hãy nhập mã này vào ứng dụng trong vòng {_MINUTES} phút. Mã chỉ dùng một lần.",
    "warning": "Đừng đưa mã cho bất kỳ ai. Nếu bạn không yêu cầu mã, hãy bỏ qua thư này.",
}
_ENGLISH = {
    "language": Locale.EN,
    "heading": "Your Gốc Tôm sign-in code",
    "instruction": f"Enter this code in the app within {_MINUTES} minutes. It works once.",
    "warning": "Do not share it with anyone. If you did not ask for it, ignore this message.",
}
_TEMPLATES = Environment(loader=PackageLoader("goctom.auth"), autoescape=select_autoescape())


def build_code_message(sender: str, recipient: str, code: str, locale: Locale) -> EmailMessage:
    """Return a message in both languages, with `locale` first."""
    translations = [_VIETNAMESE, _ENGLISH] if locale == Locale.VI else [_ENGLISH, _VIETNAMESE]
    context = {"code": code, "translations": translations}
    plain_text = _TEMPLATES.get_template("sign_in_code.txt").render(context)
    html = _TEMPLATES.get_template("sign_in_code.html").render(context)

    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = translations[0]["heading"]
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(plain_text, cte="quoted-printable")
    message.add_alternative(html, subtype="html")
    return message
