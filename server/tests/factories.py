"""Request bodies of each kind of record."""

import base64
from io import BytesIO
from uuid import uuid4

from PIL import Image

TIMESTAMP = "2026-03-02T08:30:00.250Z"


def build_id():
    return str(uuid4())


def build_record(defaults, overrides):
    return {"id": build_id(), **defaults, **overrides}


def build_system(**overrides):
    defaults = {"name": "Hệ 55", "material": "aluminum", "active": True, "source": ""}
    return build_record({**defaults, "constants": [], "colors": []}, overrides)


def build_profile(system, **overrides):
    defaults = {
        "systemId": system["id"],
        "code": "C3209",
        "name": "Khung vách",
        "material": "aluminum",
        "stockLengthMm": 6000,
        "kgPerM": 0.802,
        "priceMode": "perBar",
        "price": 900_000,
        "active": True,
    }
    return build_record(defaults, overrides)


def build_glass_type(**overrides):
    defaults = {"name": "Kính 8 ly", "thicknessMm": 8, "pricePerM2": 300_000, "active": True}
    return build_record(defaults, overrides)


def build_accessory(**overrides):
    defaults = {"name": "Bản lề", "unit": "cái", "unitPrice": 80_000, "active": True}
    return build_record(defaults, overrides)


def build_accessory_set(accessory, **overrides):
    items = [{"accessoryId": accessory["id"], "quantity": 3}]
    return build_record({"name": "Bộ 1 cánh", "items": items, "active": True}, overrides)


def build_rule(profile, **overrides):
    defaults = {
        "kind": "profile",
        "refId": profile["id"],
        "partName": "Khung ngang",
        "lengthExpr": "W",
        "widthExpr": "",
        "heightExpr": "",
        "countExpr": "2",
        "startAngle": 45,
        "endAngle": 45,
    }
    return build_record(defaults, overrides)


def build_model(profile, **overrides):
    defaults = {
        "systemId": profile["systemId"],
        "name": "Vách cố định",
        "type": "fixed",
        "panels": 1,
        "minW": 200,
        "maxW": 6000,
        "minH": 200,
        "maxH": 6000,
        "imageUri": None,
        "active": True,
        "sortIndex": 0,
        "parameters": [],
        "variables": [],
        "layout": {
            "opening": "fixed",
            "hasMidrail": False,
            "transomSplitExpr": None,
            "transomMullionExprs": [],
        },
        "defaultAccessorySetId": None,
        "rules": [build_rule(profile)],
    }
    return build_record(defaults, overrides)


def build_project(**overrides):
    defaults = {
        "name": "Nhà anh Đức",
        "client": "Anh Đức",
        "clientPhone": "",
        "note": "",
        "marginPct": 20,
        "vatOn": False,
        "discount": None,
        "extraCharges": [],
    }
    return build_record(defaults, overrides)


def build_elevation(**overrides):
    return {
        "widthMm": 1200,
        "heightMm": 2000,
        "opening": "fixed",
        "leafCount": 1,
        "hasMidrail": False,
        "transomSplitMm": None,
        "transomMullionsMm": [],
        "hingeSide": "left",
        "opensInward": False,
        **overrides,
    }


def build_piece(**overrides):
    return {"partName": "Khung", "lengthMm": 1200, "startAngle": 45, "endAngle": 45, **overrides}


def build_snapshot(**overrides):
    return {
        "modelName": "Vách cố định",
        "systemName": "Hệ 55",
        "accessorySetName": None,
        "accessorySetItems": [],
        "formulaDigest": "digest",
        "keptFormulaDigest": None,
        "profiles": [],
        "glassTypes": [],
        "colorSurchargePct": 0,
        "labourPerM2": 0,
        "wastePct": 0,
        "kerfMm": 5,
        "endTrimMm": 0,
        **overrides,
    }


def build_door(project, model, **overrides):
    defaults = {
        "projectId": project["id"],
        "sortIndex": 0,
        "label": "D1",
        "modelId": model["id"],
        "widthMm": 1200,
        "heightMm": 2000,
        "qty": 1,
        "glassTypeId": None,
        "color": "",
        "parameters": {},
        "accessorySetId": None,
        "hingeSide": "left",
        "opensInward": False,
        "note": "",
        "priceOverride": None,
        "parts": [build_piece(profileId=model["rules"][0]["refId"], count=2)],
        "panes": [],
        "accessories": [],
        "elevation": build_elevation(),
        "snapshot": build_snapshot(),
        "computedAt": TIMESTAMP,
        "cost": 1_000_000,
        "price": 1_200_000,
    }
    return build_record(defaults, overrides)


def build_bar(door):
    pieces = [build_piece(doorId=door["id"], doorLabel=door["label"])]
    return {"firstBarIndex": 0, "barCount": 10, "pieces": pieces, "offcutMm": 4795}


def build_cut_plan(door, **overrides):
    defaults = {
        "projectId": door["projectId"],
        "profileId": door["parts"][0]["profileId"],
        "color": "",
        "sequence": 1,
        "continuesPlanId": None,
        "stockLengthMm": 6000,
        "kerfMm": 5,
        "endTrimMm": 0,
        "bars": [build_bar(door)],
        "oversizePieces": [],
        "lowerBoundBarCount": 10,
        "yieldPct": 20,
        "createdAt": TIMESTAMP,
    }
    return build_record(defaults, overrides)


def build_cut_mark(plan, **overrides):
    return {"planId": plan["id"], "barIndex": 0, "isCut": True, **overrides}


def build_quote_revision(project, *, logo_uri=None, **overrides):
    content = {
        "workshop": {
            "name": "Xưởng A",
            "address": "",
            "phone": "",
            "bankDetails": "",
            "quoteTerms": "",
            "quoteValidityDays": 7,
            "logoUri": logo_uri,
        },
        "projectName": project["name"],
        "client": "",
        "clientPhone": "",
        "site": "",
        "lines": [],
        "subtotal": 12_000_000,
        "extraCharges": [],
        "discountAmount": 0,
        "vatPct": 8,
        "vatAmount": 960_000,
        "total": 12_960_000,
    }
    defaults = {"projectId": project["id"], "number": "260302-AB12", "language": "vi"}
    return build_record({**defaults, "createdAt": TIMESTAMP, "content": content}, overrides)


def build_image(*, size=(8, 8), mode="RGB", image_format="PNG", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return {"base64": base64.b64encode(output.getvalue()).decode()}
