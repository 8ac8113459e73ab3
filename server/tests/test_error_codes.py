import re

from django.conf import settings

from core.errors import LIMIT_CODES

API_ERROR_CODE = re.compile(r'(?:Error|build_error_body)\(\s*"([a-z_]+)",')


def test_app_has_a_text_for_every_error_code():
    # The depth leaves out the virtual environment.
    paths = [*settings.BASE_DIR.glob("*/*.py"), *settings.BASE_DIR.glob("*/*/*.py")]
    sources = [path.read_text(encoding="utf-8") for path in paths]
    codes = LIMIT_CODES.union(*(API_ERROR_CODE.findall(source) for source in sources))
    texts_path = settings.BASE_DIR.parent / "src/services/i18n/vi/errors.ts"

    translated_codes = re.findall(r"^  (\w+):", texts_path.read_text(encoding="utf-8"), re.M)

    assert "in_use" in codes
    assert codes - set(translated_codes) == set()
